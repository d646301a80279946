import {
  type Custody,
  custodyOf,
  custodyPattern,
  type FamilyState,
  homeIn,
  NOT_SHARED,
  otherHomeIn,
} from '@carpool/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { OneOf, WeekdayPicker } from '@/ui/choices'
import { Submit, useZodForm } from '@/ui/form'
import { WEEKDAYS } from '@/ui/format'
import { Section } from '@/ui/list'
import { MomentField } from '@/ui/moment-field'
import { goBack, Screen } from '@/ui/screen'
import { useToday } from '../schedule/use-today'
import { Gone } from '../shell/gone'
import { inFamily } from '../shell/subjects'
import { homeName, PATTERN_NAMES, twoHomesPath } from './custody-words'
import { Nights } from './nights'

const KINDS = custodyPattern.shape.kind.options.map((value) => ({
  value,
  label: PATTERN_NAMES[value],
}))

function PatternForm({ family, custody }: { family: FamilyState; custody: Custody }): ReactElement {
  const today = useToday()
  const back = twoHomesPath(family.id, homeIn(custody, family.id).childId)
  const form = useZodForm(custodyPattern, custody.pattern, (pattern) =>
    orFault(
      client.send('setCustodyPattern', { familyId: family.id, custodyId: custody.id, pattern }),
      () => goBack(back),
    ),
  )
  const draft = custodyPattern.safeParse(form.values).data
  const weekdays = form.bind('weekdays')
  // Each home picks its own nights, whichever home the pattern names.
  const asOurs = (days: number[]): number[] =>
    form.values.familyId === family.id ? days : WEEKDAYS.filter((day) => !days.includes(day))

  return (
    <Screen
      title="Which nights?"
      subtitle={`The ${otherHomeIn(custody, family.id).name} family is told of any change.`}
      back={back}
      footer={<Submit form={form} label="Save" />}
    >
      <OneOf label="Pattern" options={KINDS} {...form.bind('kind')} />
      {form.values.kind === 'weekdays' ? (
        <WeekdayPicker
          label="Nights with us"
          value={asOurs(weekdays.value)}
          onChange={(days) => weekdays.onChange(asOurs(days))}
        />
      ) : (
        <>
          <OneOf
            label={
              form.values.kind === 'two_two_three'
                ? 'Who has the first two nights?'
                : 'Who has the first week?'
            }
            options={custody.homes.map((home) => ({
              value: home.familyId,
              label: homeName(home, family.id),
            }))}
            {...form.bind('familyId')}
          />
          <MomentField mode="date" label="Starting on the night of" {...form.bind('startDate')} />
        </>
      )}
      <MomentField
        mode="time"
        label="Changeover"
        hint="Rides before this use last night's home. Rides from then on use the coming night's."
        {...form.bind('changeover')}
      />
      {draft && (
        <Section title="The next two weeks">
          <Nights custody={{ ...custody, pattern: draft }} familyId={family.id} first={today} />
        </Section>
      )}
    </Screen>
  )
}

export const PatternScreen = inFamily(function Pattern({ family }): ReactElement {
  const custody = custodyOf(family, String(useLocalSearchParams().childId))
  return custody ? (
    <PatternForm family={family} custody={custody} />
  ) : (
    <Gone message={NOT_SHARED.message} />
  )
})
