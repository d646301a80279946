import { type ReactElement, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { IconButton } from './button'
import { type Bound, Field, type FieldProps, useInputBox } from './field'
import { TARGET, TYPE, useTheme } from './theme'

type InputOptions = Omit<TextInputProps, 'value' | 'onChange'>

/** A text box that is labelled for screen readers only. */
export function TextBox({
  label,
  value,
  onChange,
  error,
  style,
  ...options
}: Bound<string> & InputOptions & { label: string }): ReactElement {
  const theme = useTheme()
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      onChangeText={onChange}
      placeholderTextColor={theme.secondary}
      style={[useInputBox(error), TYPE.body, { color: theme.text, paddingVertical: 11 }, style]}
      {...options}
    />
  )
}

export function TextField({ hint, ...props }: FieldProps<string> & InputOptions): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <TextBox {...props} style={props.multiline && { minHeight: 88, textAlignVertical: 'top' }} />
    </Field>
  )
}

export function EmailField(props: Bound<string> & InputOptions): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

export function PasswordField({
  hint,
  isNew,
  ...props
}: FieldProps<string> & InputOptions & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false)
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <View style={{ justifyContent: 'center' }}>
        <TextBox
          {...props}
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          style={{ paddingRight: TARGET }}
        />
        <View style={{ position: 'absolute', right: 0 }}>
          <IconButton
            label={shown ? 'Hide what is typed' : 'Show what is typed'}
            icon={shown ? 'hide' : 'show'}
            onPress={() => setShown(!shown)}
          />
        </View>
      </View>
    </Field>
  )
}
