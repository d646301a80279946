import { field } from '@carpool/domain'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { act } from '@/data/commands'
import { useFamilies } from '@/data/state'
import { IconButton } from '@/ui/button'
import { AnyOf, OneOf } from '@/ui/choices'
import { Submit, useZodForm } from '@/ui/form'
import { dayRange } from '@/ui/format'
import { List, ListRow, Section } from '@/ui/list'
import { goBack, Screen } from '@/ui/screen'
import { DateRangeFields, dateRange } from './date-range'
import { useToday } from './use-today'

const schema = dateRange.extend({
  childIds: z.array(z.string()).min(1, 'Choose who is away.'),
  direction: field.direction.nullable(),
})
const WAYS = [
  { value: null, label: 'Both ways' },
  { value: 'to', label: 'There only' },
  { value: 'from', label: 'Home only' },
] as const

export function AwayScreen(): ReactElement {
  const families = useFamilies()
  const today = useToday()
  const children = families.flatMap((family) => Object.values(family.children))
  const absences = families
    .flatMap((family) => Object.values(family.absences))
    .filter(({ lastDate }) => lastDate >= today)
  const initial = {
    childIds: children.length === 1 ? children.map(({ id }) => id) : [],
    firstDate: today,
    lastDate: today,
    direction: null,
  }

  const form = useZodForm(schema, initial, async ({ childIds, ...when }) => {
    for (const { id: childId, familyId } of children.filter(({ id }) => childIds.includes(id))) {
      const result = await client.send('markNotRiding', { ...when, familyId, childId })
      if (!result.ok) return result.failure
    }
    return goBack()
  })

  return (
    <Screen
      title="A child is away"
      subtitle="In every group. The drivers are told."
      back="/"
      footer={<Submit form={form} label="Mark as not riding" />}
    >
      <AnyOf
        ticks
        label="Who?"
        options={children.map(({ id, firstName }) => ({ value: id, label: firstName }))}
        {...form.bind('childIds')}
      />
      <DateRangeFields first={form.bind('firstDate')} last={form.bind('lastDate')} />
      <OneOf label="Which rides do they miss?" options={[...WAYS]} {...form.bind('direction')} />
      {absences.length > 0 && (
        <Section title="Already away">
          <List>
            {absences.map(
              ({ id, familyId, childId, firstDate, lastDate, direction, occurrenceId }) => {
                const name = children.find((child) => child.id === childId)?.firstName ?? ''
                const detail = `${dayRange(firstDate, lastDate)} · ${occurrenceId ? 'One ride' : WAYS.find(({ value }) => value === direction)?.label}`
                return (
                  <ListRow
                    key={id}
                    title={name}
                    detail={detail}
                    trailing={
                      <IconButton
                        label={`${name} is riding after all, ${detail}`}
                        icon="close"
                        onPress={() => act('undoNotRiding', { familyId, absenceId: id })}
                      />
                    }
                  />
                )
              },
            )}
          </List>
        </Section>
      )}
    </Screen>
  )
}
