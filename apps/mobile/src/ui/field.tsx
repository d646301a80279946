import { type ReactElement, type ReactNode, useContext, useLayoutEffect, useRef } from 'react'
import type { View, ViewStyle } from 'react-native'
import { Stack } from './layout'
import { ScreenFields } from './marked-fields'
import { Detail, Text } from './text'
import { TARGET, useTheme } from './theme'

export interface Bound<Value> {
  value: Value
  onChange(value: Value): void
  error?: string
}

export interface FieldProps<Value> extends Bound<Value> {
  label: string
  hint?: string
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> & { children: ReactNode }): ReactElement {
  const { fields } = useContext(ScreenFields)
  const frame = useRef<View>(null)
  useLayoutEffect(() => {
    const field = frame.current
    if (!error || !field) return undefined
    fields.add(field)
    return () => void fields.delete(field)
  }, [error, fields])

  return (
    <Stack ref={frame} gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Detail role="alert" ink="danger">
          {error}
        </Detail>
      ) : hint ? (
        <Detail>{hint}</Detail>
      ) : null}
    </Stack>
  )
}

export function useInputBox(
  error?: string,
): Pick<
  ViewStyle,
  | 'minHeight'
  | 'borderRadius'
  | 'borderWidth'
  | 'borderColor'
  | 'backgroundColor'
  | 'paddingHorizontal'
> {
  const { card, outline, danger } = useTheme()
  return {
    minHeight: TARGET,
    borderRadius: 10,
    borderWidth: error ? 2 : 1,
    borderColor: error ? danger : outline,
    backgroundColor: card,
    paddingHorizontal: 12,
  }
}
