/* The colours are the app's tokens (src/theme/tokens.ts), with a darker outline for 3:1 contrast. */
:root {
  color-scheme: light dark;
  --background: #fcf8f3;
  --header: #f9e1b9;
  --surface: #ffffff;
  --text: #1f1a14;
  --text-muted: #6b6257;
  --outline: #9c9184;
  --primary: #9c5215;
  --on-primary: #ffffff;
  --primary-container: #fbeed9;
  --info: #27408b;
  --info-container: #e3eafb;
  --success: #17643a;
  --success-container: #dcf3e4;
  --warning: #713f12;
  --warning-container: #fef3b4;
  --error: #b42318;
  --error-container: #fde7e4;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #17130f;
    --header: #33261a;
    --surface: #241e18;
    --text: #f6efe6;
    --text-muted: #b9ad9e;
    --outline: #7d7061;
    --primary: #eeb478;
    --on-primary: #2e1803;
    --primary-container: #43301c;
    --info: #b3c5fb;
    --info-container: #232e52;
    --success: #8bd9a9;
    --success-container: #173825;
    --warning: #f8e18c;
    --warning-container: #483a0f;
    --error: #ffa69c;
    --error-container: #4a1d18;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    -apple-system,
    Roboto,
    "Segoe UI",
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  min-height: 8rem;
  padding: 2rem max(1.25rem, 50% - 16.75rem) 4rem;
  background: var(--header);
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
.shop {
  margin-bottom: 0.25rem;
  color: var(--info);
  font-weight: 600;
}
.intro {
  margin-top: 0.5rem;
  white-space: pre-line;
}
.form-title {
  font-size: 1.125rem;
  font-weight: 600;
}
.centered {
  text-align: center;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  width: min(100% - 1.5rem, 34rem);
  margin: -2.5rem auto 0;
  padding: 1.25rem 1rem;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px #1f1a1414;
}
.button {
  width: 100%;
  min-height: 52px;
  padding: 0.875rem;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}
.button:active {
  opacity: 0.7;
}
.button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.tonal {
  margin-top: 1rem;
  background: var(--primary-container);
  color: var(--primary);
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.45em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.alert {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 0.875rem;
  border-radius: 12px;
  font-size: 0.9375rem;
}
.alert strong {
  display: block;
}
.info {
  background: var(--info-container);
  color: var(--info);
}
.success {
  background: var(--success-container);
  color: var(--success);
}
.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.error {
  background: var(--error-container);
  color: var(--error);
}
.message {
  align-items: center;
  gap: 0.5rem;
  padding: 2rem 1.25rem;
}
.message h1 {
  margin-top: 0.75rem;
  font-size: 1.375rem;
}
.message p {
  color: var(--text-muted);
  text-wrap: balance;
}
.message-icon {
  display: grid;
  place-items: center;
  width: 5rem;
  height: 5rem;
  border-radius: 50%;
  font-size: 1.875rem;
}
footer {
  display: flex;
  align-items: baseline;
  justify-content: center;
  gap: 0.375rem;
  padding: 1.5rem 0 2rem;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.wordmark svg {
  height: 1.25rem;
  fill: var(--info);
  vertical-align: -0.125rem;
}
header .wordmark svg {
  height: 2rem;
}
