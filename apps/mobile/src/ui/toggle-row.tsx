import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { FieldProps } from './field'
import { Stack } from './layout'
import { Detail, Text } from './text'
import { MARGIN, useTheme } from './theme'
import { Touchable } from './touchable'

/** A row of a list that is a switch as a whole. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: FieldProps<boolean> & { disabled?: boolean }): ReactElement {
  const { action, outline, onSolid } = useTheme()
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: 56,
        paddingHorizontal: MARGIN,
        paddingVertical: 10,
      }}
    >
      <Stack gap={2} grow>
        <Text>{label}</Text>
        {hint ? <Detail>{hint}</Detail> : null}
      </Stack>
      <View
        style={{
          width: 50,
          padding: 3,
          borderRadius: 16,
          backgroundColor: value ? action : outline,
          alignItems: value ? 'flex-end' : 'flex-start',
        }}
      >
        <View style={{ width: 24, height: 24, borderRadius: 12, backgroundColor: onSolid }} />
      </View>
    </Touchable>
  )
}
