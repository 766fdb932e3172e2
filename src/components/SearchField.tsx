import { useTranslation } from "react-i18next"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextField } from "./TextField"

interface SearchFieldProps {
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
  className?: string
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon="x"
            color="textMuted"
            label={t("common.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  )
}
