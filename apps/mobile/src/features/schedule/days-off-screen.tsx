import { addDaysOff, dayAt } from '@carpool/domain'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { act, orFault } from '@/data/commands'
import { IconButton } from '@/ui/button'
import { Submit, useZodForm } from '@/ui/form'
import { dayRange } from '@/ui/format'
import { List, ListRow, Section } from '@/ui/list'
import { goBack, Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { inGroup } from '../shell/subjects'
import { DateRangeFields } from './date-range'

export const DaysOffScreen = inGroup(function DaysOff({ group }): ReactElement {
  const groupId = group.id
  const back = `/groups/${groupId}`
  const today = dayAt(client.now(), group.info.zone)
  const ranges = Object.values(group.skipRanges).sort((a, b) =>
    a.firstDate.localeCompare(b.firstDate),
  )
  const form = useZodForm(
    addDaysOff.input,
    { groupId, label: '', firstDate: today, lastDate: today },
    (values) => orFault(client.send('addDaysOff', values), () => goBack(back)),
  )

  return (
    <Screen
      title="Days off"
      subtitle="Repeating trips skip these days"
      back={back}
      footer={<Submit form={form} label="Add days off" />}
    >
      <TextField label="Name" placeholder="Winter break" {...form.bind('label')} />
      <DateRangeFields first={form.bind('firstDate')} last={form.bind('lastDate')} />
      {ranges.length > 0 && (
        <Section title="Already off">
          <List>
            {ranges.map(({ id, label, firstDate, lastDate }) => (
              <ListRow
                key={id}
                icon="dayOff"
                title={label}
                detail={dayRange(firstDate, lastDate)}
                trailing={
                  <IconButton
                    label={`Remove ${label}`}
                    icon="close"
                    onPress={() => act('removeDaysOff', { groupId, skipRangeId: id })}
                  />
                }
              />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  )
})
