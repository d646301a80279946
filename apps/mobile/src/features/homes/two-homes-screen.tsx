import {
  addDays,
  agendaOf,
  type Child,
  type Custody,
  custodyOf,
  type FamilyState,
  homeOn,
  NO_SUCH_CHILD,
  otherHomeIn,
  ownChild,
} from '@carpool/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { act, can } from '@/data/commands'
import { useGroups, useNow, useUser } from '@/data/state'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialogs'
import { shortDay, wallClock } from '@/ui/format'
import { Row } from '@/ui/layout'
import { List, ListRow, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { InviteCard } from '../groups/invite-card'
import { useToday } from '../schedule/use-today'
import { Gone } from '../shell/gone'
import { inFamily } from '../shell/subjects'
import { PATTERN_NAMES, patternLine } from './custody-words'
import { NIGHTS_SHOWN, Nights } from './nights'
import { SeatDecisions } from './seat-decisions'

interface Props {
  family: FamilyState
  child: Child
}

function OneHome({ family, child }: Props): ReactElement {
  const ids = { familyId: family.id, childId: child.id }
  const [code, setCode] = useState<string>()
  return code ? (
    <InviteCard
      code={code}
      to={`${child.firstName}'s rides`}
      note={`It works once, within 14 days. Whoever uses it becomes ${child.firstName}'s second home.`}
    />
  ) : (
    <Empty
      icon="home"
      title={`Does ${child.firstName} have a second home?`}
      body="Share them, and each ride uses the right door. The other home keeps its own family and account, and cannot see into yours."
    >
      {can('inviteHome', ids) && (
        <Button
          icon="invite"
          label="Make a code"
          onPress={async () => setCode((await act('inviteHome', ids))?.id)}
        />
      )}
    </Empty>
  )
}

function Shared({ family, child, custody }: Props & { custody: Custody }): ReactElement {
  const groups = useGroups()
  const now = useNow()
  const [page, setPage] = useState(0)
  const ids = { familyId: family.id, custodyId: custody.id }
  const edits = can('setCustodyPattern', ids)
  const other = otherHomeIn(custody, family.id)
  const name = child.firstName
  // Last night is shown too, since it decides this morning's door.
  const first = addDays(useToday(), page * NIGHTS_SHOWN - 1)
  const rides = agendaOf(groups, useUser().id).map((item) => ({
    ...item,
    ownRiders: item.ownRiders.filter(({ childId }) => ownChild(family, childId) === child),
  }))

  async function moveNight(date: string): Promise<void> {
    const to = otherHomeIn(custody, homeOn(custody, date).familyId)
    const title = `Night of ${shortDay(date)} with ${to === other ? `the ${other.name} family` : 'you'}?`
    const body = `That day's later rides and the next morning's use ${to === other ? 'their' : 'your'} door. The ${other.name} family is told.`
    if (await confirm({ title, body, yes: 'Change this night' }))
      await act('setCustodyNight', { ...ids, date, withFamilyId: to.familyId })
  }

  async function end(): Promise<void> {
    const body = `Each home keeps its own record of ${name}, its groups and the rides scheduled from its door. The ${other.name} family is told.`
    if (await confirm({ title: `Stop sharing ${name}?`, body, yes: 'Stop sharing', danger: true }))
      await act('endSharing', ids)
  }

  return (
    <>
      <SeatDecisions items={rides} now={now} />
      <List>
        <ListRow icon="home" title={`Shared with the ${other.name} family`} />
        <ListRow
          icon="repeat"
          title={PATTERN_NAMES[custody.pattern.kind]}
          detail={`${patternLine(custody, family.id)}. Changeover at ${wallClock(custody.pattern.changeover)}.`}
          onPress={
            edits
              ? () => router.push(`/families/${family.id}/nights?childId=${child.id}`)
              : undefined
          }
        />
      </List>
      <Section
        title="Nights"
        note={edits ? 'Tap a night to give it to the other home, or to take it.' : undefined}
      >
        <Nights
          custody={custody}
          familyId={family.id}
          first={first}
          onPress={edits ? moveNight : undefined}
        />
        <Row wrap>
          <Button
            grow
            kind="quiet"
            icon="left"
            label="Earlier"
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <Button grow kind="quiet" icon="right" label="Later" onPress={() => setPage(page + 1)} />
        </Row>
      </Section>
      {can('endSharing', ids) && <Button kind="danger" label="Stop sharing" onPress={end} />}
    </>
  )
}

export const TwoHomesScreen = inFamily(function TwoHomes({ family }): ReactElement {
  const { childId } = useLocalSearchParams()
  const child = Object.values(family.children).find(({ id }) => id === childId)
  if (!child) return <Gone message={NO_SUCH_CHILD.message} />
  const custody = custodyOf(family, child.id)
  return (
    <Screen title="Two homes" subtitle={child.firstName} back={`/families/${family.id}`}>
      {custody ? (
        <Shared family={family} child={child} custody={custody} />
      ) : (
        <OneHome family={family} child={child} />
      )}
    </Screen>
  )
})
