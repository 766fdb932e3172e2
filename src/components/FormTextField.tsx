import { useController, type FieldValues, type UseControllerProps } from "react-hook-form"
import { TextField, type TextFieldProps } from "./TextField"

export type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, "control" | "name" | "rules">

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  )
}
