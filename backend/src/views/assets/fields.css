.label {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 0.75rem;
  margin-bottom: 0.375rem;
  font-weight: 600;
}
.label small {
  flex: none;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.field > input,
textarea,
select,
.radios label {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 0.75rem 0.875rem;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  appearance: none;
}
::placeholder {
  color: var(--text-muted);
}
textarea {
  resize: vertical;
}
input,
textarea,
select {
  scroll-margin-block: 6rem;
}
.field > :focus,
select:focus,
.radios label:focus-within {
  outline: 2px solid var(--focus, var(--primary));
  outline-offset: -1px;
}
[aria-invalid] {
  --outline: var(--error);
  --focus: var(--error);
}
.field-error {
  margin-top: 0.375rem;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}
.select {
  position: relative;
}
select {
  padding-right: 2.5rem;
  text-overflow: ellipsis;
}
.select::after {
  content: "";
  position: absolute;
  top: 50%;
  right: 1.125rem;
  width: 9px;
  height: 9px;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  transform: translateY(-70%) rotate(45deg);
  pointer-events: none;
}
.radios {
  display: grid;
  gap: 0.5rem;
}
.radios label {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  cursor: pointer;
}
.radios input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  outline: 0;
  accent-color: var(--primary);
}
.radios label:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
/* A radio button cannot be unchecked, so an optional group offers a way back once it is answered. */
.radios:not(:has(:checked)) .no-answer {
  display: none;
}
.recipient {
  display: flex;
  justify-content: center;
  gap: 0.375rem;
  margin-top: -0.375rem;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
