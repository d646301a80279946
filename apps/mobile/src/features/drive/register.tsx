import type { RideSheet } from '@carpool/client'
import { type AgendaItem, childName, ridersIn, wordsFor } from '@carpool/domain'
import type { ReactElement } from 'react'
import { Avatar } from '@/ui/avatar'
import { Button, IconButton } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { List, ListRow, Section } from '@/ui/list'
import { notesFor, riderStatus } from '../rides/ride-words'
import { mark, undo } from './marks'

/** Every child, each with their own marks. For a walking bus this is the register. */
export function Register({
  item,
  sheet,
}: {
  item: AgendaItem
  sheet: RideSheet | undefined
}): ReactElement {
  const { group, occurrence, ride } = item
  const words = wordsFor(group)
  return (
    <Section title={group.info.type === 'walk' ? 'Register' : 'Riders'}>
      <List>
        {ridersIn(occurrence, ride).map((rider) => {
          const { childId, state } = rider
          const name = childName(group, childId)
          const controls =
            state === 'expected' ? (
              <>
                <Button
                  kind="secondary"
                  label={words.pickedUp}
                  spoken={`${name}: ${words.pickedUp}`}
                  onPress={() => mark(item, [childId], 'picked_up')}
                />
                <IconButton
                  icon="absent"
                  label={`${name}: Absent`}
                  onPress={() => mark(item, [childId], 'absent')}
                />
              </>
            ) : (
              <>
                {state === 'picked_up' && (
                  <Button
                    kind="quiet"
                    label={words.droppedOff}
                    spoken={`${name}: ${words.droppedOff}`}
                    onPress={() => mark(item, [childId], 'dropped_off')}
                  />
                )}
                <IconButton
                  icon="undo"
                  label={`${name}: Undo`}
                  onPress={() => undo(item, [childId], state)}
                />
              </>
            )
          return (
            <ListRow
              key={childId}
              leading={<Avatar name={name} />}
              title={name}
              detail={notesFor(sheet, childId)}
              trailing={ride.status === 'in_progress' && controls}
            >
              {state !== 'expected' && <Chip {...riderStatus(item, rider)} />}
            </ListRow>
          )
        })}
      </List>
    </Section>
  )
}
