import { counted, daysOffFor, type FeedEvent, soundsClosed } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { act } from '@/data/commands'
import { Button } from '@/ui/button'
import { dayRange } from '@/ui/format'
import { List, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { ToggleRow } from '@/ui/toggle-row'
import { ReadingNotes, type StepProps } from './reading-notes'

export function ClosuresStep({ group, reading, onBack }: StepProps): ReactElement {
  const { zone } = group.info
  const events = reading.preview.events.map(({ event }) => event)
  const [ticked, setTicked] = useState<FeedEvent[]>([])
  const closures = events.filter((event) => ticked.includes(event))
  const suggested = events.filter((event) => soundsClosed(event) && !ticked.includes(event))

  async function save(): Promise<void> {
    const ranges = closures.map((event) => daysOffFor(event, zone))
    if (await act('importDaysOff', { groupId: group.id, ranges }))
      router.dismissTo(`/groups/${group.id}`)
  }

  return (
    <Screen
      title="Which are closures?"
      subtitle="Repeating trips skip these days"
      back={onBack}
      footer={
        events.length > 0 && (
          <Button
            label={`Add ${counted(closures.length, 'closure')}`}
            disabled={closures.length === 0}
            onPress={save}
          />
        )
      }
    >
      <ReadingNotes reading={reading} />
      {events.length > 0 && (
        <>
          <Button
            kind="secondary"
            icon="check"
            label="Tick those that say closed"
            disabled={suggested.length === 0}
            onPress={() => setTicked([...ticked, ...suggested])}
          />
          <Section title="The coming year">
            <List>
              {events.map((event) => {
                const { firstDate, lastDate } = daysOffFor(event, zone)
                return (
                  <ToggleRow
                    key={JSON.stringify(event)}
                    label={event.summary}
                    hint={dayRange(firstDate, lastDate)}
                    value={ticked.includes(event)}
                    onChange={(on) =>
                      setTicked(on ? [...ticked, event] : ticked.filter((it) => it !== event))
                    }
                  />
                )
              })}
            </List>
          </Section>
        </>
      )}
    </Screen>
  )
}
