import type { CSSProperties, ReactElement } from 'react'
import { Field, useInputBox } from './field'
import type { MomentProps } from './moment-field'
import { TYPE, useTheme } from './theme'

export function MomentField({ mode, value, onChange, ...field }: MomentProps): ReactElement {
  const { paddingHorizontal, ...box } = useInputBox(field.error)
  const style = {
    ...box,
    paddingInline: paddingHorizontal,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
    fontFamily: 'inherit',
    fontSize: TYPE.body.fontSize,
    color: useTheme().text,
  }
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style as CSSProperties}
      />
    </Field>
  )
}
