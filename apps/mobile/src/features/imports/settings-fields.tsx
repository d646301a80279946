import { type FeedSettings, feedSettingsInput, type GroupState } from '@carpool/domain'
import type { ReactElement } from 'react'
import { Stepper } from '@/ui/choices'
import type { Form } from '@/ui/form'
import { duration } from '@/ui/format'
import { List, Section } from '@/ui/list'
import { ToggleRow } from '@/ui/toggle-row'
import { MeetingPointField, RiderPicker, RotationRow } from '../schedule/trip-fields'

const LINES_SHOWN = 2
const { leadMinutes, lengthMinutes } = feedSettingsInput.shape

/** A switch for each title, so that leaving out "Practice" also leaves out those added later. */
export function EventSwitches({
  form,
  events,
}: {
  form: Form<FeedSettings>
  events: { title: string; line: string }[]
}): ReactElement {
  const { value: leftOut, onChange } = form.bind('leftOutTitles')
  const byTitle = new Map<string, string[]>()
  for (const { title, line } of events) byTitle.set(title, [...(byTitle.get(title) ?? []), line])
  const shortened = (lines: string[]): string[] =>
    lines.length > LINES_SHOWN + 1
      ? [...lines.slice(0, LINES_SHOWN), `and ${lines.length - LINES_SHOWN} more`]
      : lines

  return (
    <Section title="Events" note="Switch off any that need no carpool.">
      <List>
        {[...byTitle].map(([title, lines]) => (
          <ToggleRow
            key={title}
            label={title}
            hint={leftOut.includes(title) ? 'Left out' : shortened(lines).join('\n')}
            value={!leftOut.includes(title)}
            onChange={(on) =>
              onChange(on ? leftOut.filter((it) => it !== title) : [...leftOut, title])
            }
          />
        ))}
      </List>
    </Section>
  )
}

export function SettingsFields({
  group,
  form: { bind, values },
}: {
  group: GroupState
  form: Form<FeedSettings>
}): ReactElement {
  return (
    <>
      <RiderPicker group={group} {...bind('childIds')} />
      <Stepper
        label="Arrive early"
        hint="Unless the event gives its own arrival time."
        min={leadMinutes.minValue ?? 0}
        max={leadMinutes.maxValue ?? 0}
        step={5}
        describe={(minutes) => (minutes === 0 ? 'At the start' : `${minutes} min before`)}
        {...bind('leadMinutes')}
      />
      <List>
        <RotationRow group={group} {...bind('rotation')} />
        <ToggleRow
          label="Add the rides home"
          hint="From when each event ends"
          {...bind('rideHome')}
        />
      </List>
      {values.rideHome && (
        <Stepper
          label="An event with no end lasts"
          min={lengthMinutes.minValue ?? 0}
          max={lengthMinutes.maxValue ?? 0}
          step={15}
          describe={(minutes) => duration(minutes * 60_000)}
          {...bind('lengthMinutes')}
        />
      )}
      <MeetingPointField group={group} {...bind('meetingPoint')} />
    </>
  )
}
