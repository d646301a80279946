import type { Place, Point } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { Button } from '@/ui/button'
import { Field, type FieldProps, useInputBox } from '@/ui/field'
import { Icon } from '@/ui/icon'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { Touchable } from '@/ui/touchable'
import { type Draft, PinStep } from './pin-step'
import { PlaceSearch } from './place-search'

interface Props extends Omit<FieldProps<Place | null | undefined>, 'onChange'> {
  onChange(place: Place): void
  /** Nearer results come first. */
  near?: Point
  /** For an optional place: what having none means, and how to go back to it. */
  none?: { label: string; choose(): void }
}

export function PlaceField({ value, onChange, near, none, ...field }: Props): ReactElement {
  const [step, setStep] = useState<'search' | Draft>()
  const [typed, setTyped] = useState('')
  const shown = value?.label ?? none?.label ?? 'Search or drop a pin'
  const close = (): void => setStep(undefined)

  function finish({ label, lat, lng }: Place): void {
    close()
    onChange({ label, lat, lng })
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setStep('search')}
        style={[
          useInputBox(field.error),
          { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
        ]}
      >
        <Icon name={value ? 'pin' : 'search'} ink={value ? 'action' : 'secondary'} />
        <Text ink={value ? 'text' : 'secondary'}>{shown}</Text>
      </Touchable>
      {value && none && <Button kind="quiet" label={none.label} onPress={none.choose} />}
      {step && (
        <Sheet tall title={field.label} onClose={close}>
          {step === 'search' ? (
            <PlaceSearch
              text={typed}
              onText={setTyped}
              near={value ?? near}
              onFound={finish}
              onDraft={setStep}
            />
          ) : (
            <PinStep draft={step} onDone={finish} onBack={() => setStep('search')} />
          )}
        </Sheet>
      )}
    </Field>
  )
}
