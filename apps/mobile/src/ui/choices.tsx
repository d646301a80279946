import type { ReactElement } from 'react'
import { useScreenfulFirst } from './below-the-fold'
import { IconButton } from './button'
import { Field, type FieldProps } from './field'
import { WEEKDAYS, weekdayName } from './format'
import { Icon, type IconName } from './icon'
import { Row } from './layout'
import { Text } from './text'
import { TARGET, useTheme } from './theme'
import { Touchable } from './touchable'

export interface Option<Value> {
  value: Value
  label: string
  spoken?: string
  icon?: IconName
}

interface PillProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox'
  checked: boolean
  onPress(): void
}

function Pill({ role, label, spoken, icon, checked, onPress }: PillProps): ReactElement {
  const { action, card, outline } = useTheme()
  const ink = checked ? 'onSolid' : 'text'
  return (
    <Touchable
      {...{ role, onPress }}
      aria-label={spoken ?? label}
      aria-checked={checked}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 6,
          minWidth: 44,
          maxWidth: '100%',
          paddingHorizontal: icon || label.length > 4 ? 14 : 4,
        },
        {
          borderRadius: role === 'radio' ? 10 : TARGET / 2,
          borderWidth: 1,
          borderColor: checked ? action : outline,
          backgroundColor: checked ? action : card,
        },
        role === 'radio' && { flexGrow: 1 },
      ]}
    >
      {icon && <Icon name={icon} ink={ink} size={18} />}
      <Text variant="label" ink={ink}>
        {label}
      </Text>
    </Touchable>
  )
}

export function OneOf<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps<Value> & { options: Option<Value>[] }): ReactElement {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} wrap>
        {options.map((option) => (
          <Pill
            {...option}
            key={String(option.value)}
            role="radio"
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  )
}

/** Narrows the list below it. It is quieter than a form's choice, and its label is only spoken. */
export function Filter<Value>({
  label,
  options,
  value,
  onChange,
}: FieldProps<Value> & { options: Option<Value>[] }): ReactElement {
  const { text, wash } = useTheme()
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={6}
      wrap
      style={{ rowGap: 0, marginVertical: -8 }}
    >
      {options.map((option) => {
        const checked = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={{ paddingVertical: 6, maxWidth: '100%' }}
          >
            <Row
              style={{
                backgroundColor: checked ? text : wash.secondary,
                borderRadius: TARGET,
                paddingHorizontal: 14,
                paddingVertical: 8,
              }}
            >
              <Text variant="label" ink={checked ? 'onSolid' : 'text'}>
                {option.label}
              </Text>
            </Row>
          </Touchable>
        )
      })}
    </Row>
  )
}

export function AnyOf<Value>({
  options,
  value,
  onChange,
  ticks,
  ...field
}: FieldProps<Value[]> & { options: Option<Value>[]; ticks?: boolean }): ReactElement {
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} gap={ticks ? 8 : 6} wrap>
        {useScreenfulFirst(options, 12).map((option) => {
          const checked = value.includes(option.value)
          const next = checked
            ? value.filter((it) => it !== option.value)
            : [...value, option.value]
          return (
            <Pill
              {...option}
              key={String(option.value)}
              role="checkbox"
              icon={ticks ? (checked ? 'check' : 'add') : undefined}
              checked={checked}
              onPress={() => onChange(next)}
            />
          )
        })}
      </Row>
    </Field>
  )
}

export function WeekdayPicker({
  among = WEEKDAYS,
  ...props
}: FieldProps<number[]> & { among?: number[] }): ReactElement {
  const options = WEEKDAYS.filter((day) => among.includes(day)).map((value) => ({
    value,
    label: weekdayName(value, 'short'),
    spoken: weekdayName(value, 'long'),
  }))
  return <AnyOf {...props} options={options} />
}

interface StepperProps extends FieldProps<number> {
  min: number
  max: number
  step?: number
  describe(value: number): string
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  describe,
  ...field
}: StepperProps): ReactElement {
  return (
    <Field {...field}>
      <Row style={{ backgroundColor: useTheme().wash.secondary, borderRadius: 10 }}>
        <IconButton
          label={`Less: ${field.label}`}
          icon="minus"
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="strong" centred aria-live="polite" style={{ flex: 1 }}>
          {describe(value)}
        </Text>
        <IconButton
          label={`More: ${field.label}`}
          icon="add"
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  )
}
