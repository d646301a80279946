import type { RideSheet } from '@carpool/client'
import {
  type AgendaItem,
  childName,
  idsOf,
  type RideIds,
  type Rider,
  ridersIn,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { Avatar } from '@/ui/avatar'
import { Button, IconButton } from '@/ui/button'
import { Chip, type Status } from '@/ui/chip'
import { List, ListRow, Section } from '@/ui/list'
import { memoByValue } from '@/ui/memo-by-value'
import { notesFor, riderStatus } from '../rides/ride-words'
import { mark, undo } from './marks'

interface RowProps extends Pick<Rider, 'childId' | 'state'> {
  ids: RideIds
  name: string
  notes: string
  status: Status
  running: boolean
  words: ReturnType<typeof wordsFor>
}

const ChildRow = memoByValue(function ChildRow({
  ids,
  childId,
  state,
  name,
  notes,
  status,
  running,
  words,
}: RowProps): ReactElement {
  const controls =
    state === 'expected' ? (
      <>
        <Button
          kind="secondary"
          label={words.pickedUp}
          spoken={`${name}: ${words.pickedUp}`}
          onPress={() => mark(ids, [childId], 'picked_up')}
        />
        <IconButton
          icon="absent"
          label={`${name}: Absent`}
          onPress={() => mark(ids, [childId], 'absent')}
        />
      </>
    ) : (
      <>
        {state === 'picked_up' && (
          <Button
            kind="quiet"
            label={words.droppedOff}
            spoken={`${name}: ${words.droppedOff}`}
            onPress={() => mark(ids, [childId], 'dropped_off')}
          />
        )}
        <IconButton
          icon="undo"
          label={`${name}: Undo`}
          onPress={() => undo(ids, [childId], state)}
        />
      </>
    )
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={notes}
      trailing={running && controls}
    >
      {state !== 'expected' && <Chip {...status} />}
    </ListRow>
  )
})

/** Every child, each with their own marks. For a walking bus this is the register. */
export function Register({
  item,
  sheet,
}: {
  item: AgendaItem
  sheet: RideSheet | undefined
}): ReactElement {
  const { group, occurrence, ride } = item
  return (
    <Section title={group.info.type === 'walk' ? 'Register' : 'Riders'}>
      <List>
        {ridersIn(occurrence, ride).map((rider) => (
          <ChildRow
            key={rider.childId}
            ids={idsOf(occurrence, ride)}
            childId={rider.childId}
            state={rider.state}
            name={childName(group, rider.childId)}
            notes={notesFor(sheet, rider.childId)}
            status={riderStatus(item, rider)}
            running={ride.status === 'in_progress'}
            words={wordsFor(group)}
          />
        ))}
      </List>
    </Section>
  )
}
