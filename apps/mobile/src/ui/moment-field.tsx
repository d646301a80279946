import DateTimePicker from '@react-native-community/datetimepicker'
import { type ReactElement, useState } from 'react'
import { Platform } from 'react-native'
import { Button } from './button'
import { Field, type FieldProps, useInputBox } from './field'
import { longDay, wallClock } from './format'
import { Icon } from './icon'
import { Sheet } from './sheet'
import { Text } from './text'
import { Touchable } from './touchable'

/** A date as `YYYY-MM-DD` or a time as `HH:mm`. It is empty until one is chosen. */
export interface MomentProps extends FieldProps<string> {
  mode: 'date' | 'time'
}

const two = (number: number): string => String(number).padStart(2, '0')

// The picker works in the phone's zone, and only its wall-clock fields are kept.
function toDate(mode: MomentProps['mode'], value: string): Date {
  if (mode === 'time') return new Date(`2001-01-15T${value || '07:30'}:00`)
  return value ? new Date(`${value}T12:00:00`) : new Date()
}

function fromDate(mode: MomentProps['mode'], date: Date): string {
  if (mode === 'time') return `${two(date.getHours())}:${two(date.getMinutes())}`
  return `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`
}

export function MomentField({ mode, value, onChange, ...field }: MomentProps): ReactElement {
  const [picking, setPicking] = useState<Date>()
  const close = (): void => setPicking(undefined)
  const shown = value ? (mode === 'date' ? longDay(value) : wallClock(value)) : 'Choose'

  function finish(date: Date): void {
    close()
    onChange(fromDate(mode, date))
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setPicking(toDate(mode, value))}
        style={[useInputBox(field.error), { flexDirection: 'row', alignItems: 'center', gap: 8 }]}
      >
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} ink="secondary" />
        <Text ink={value ? 'text' : 'secondary'}>{shown}</Text>
      </Touchable>
      {picking && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={picking}
          onValueChange={(_, date) => finish(date)}
          onDismiss={close}
        />
      )}
      {picking && Platform.OS === 'ios' && (
        <Sheet title={field.label} onClose={close}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={picking}
            onValueChange={(_, date) => setPicking(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" onPress={() => finish(picking)} />
        </Sheet>
      )}
    </Field>
  )
}
