import {
  counted,
  dayAt,
  familyIn,
  listed,
  outlookOf,
  roundedShare,
  type Standing,
  wordsFor,
} from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useNow } from '@/data/state'
import { Avatar } from '@/ui/avatar'
import { useScreenfulFirst } from '@/ui/below-the-fold'
import { Chip } from '@/ui/chip'
import { relativeDay, wallClock } from '@/ui/format'
import { Row, Stack } from '@/ui/layout'
import { Hero, List, ListRow, Section } from '@/ui/list'
import { MarkedBar } from '@/ui/marked-bar'
import { Notice } from '@/ui/notice'
import { Detail, Text } from '@/ui/text'
import { useTextScale } from '@/ui/text-scale'
import { Touchable } from '@/ui/touchable'
import type { InGroup } from '../shell/subjects'

function FamilyShare({
  group,
  standing,
  max,
}: Pick<InGroup, 'group'> & { standing: Standing; max: number }): ReactElement {
  const { familyId, name, tally, fairShare, excused, former } = standing
  const figureWidth = 80 * useTextScale()
  const numbers = [
    ['drives', tally.drives, group.info.type === 'walk' ? 'Walks' : 'Drives'],
    ['shares', roundedShare(fairShare), 'Fair share'],
    ['drives', tally.ridersCarried, 'Riders'],
  ] as const
  return (
    <Stack gap={4} style={{ padding: 16, paddingBottom: 8 }}>
      <Row wrap>
        <Avatar name={name} size={28} />
        <Text variant="strong">{former ? name : `${name} family`}</Text>
        {excused && <Chip tone="secondary" icon="fair" label="Excused" />}
      </Row>
      <MarkedBar value={tally.drives} mark={fairShare} max={max} />
      <Row wrap gap={0}>
        {numbers.map(([show, number, label]) => (
          <Touchable
            key={label}
            aria-label={`${name}: ${number} ${label}`}
            onPress={() =>
              router.push(`/groups/${group.id}/history?familyId=${familyId}&show=${show}`)
            }
            style={{ flexGrow: 1, flexBasis: figureWidth }}
          >
            <Text variant="title" ink="action">
              {number}
            </Text>
            <Detail>{label}</Detail>
          </Touchable>
        ))}
      </Row>
    </Stack>
  )
}

export function FairnessTab({ group }: InGroup): ReactElement {
  const now = useNow(60_000)
  const { standings, suggested, next, cannotBeEven } = outlookOf(group, now)
  const shown = standings.filter(
    ({ former, tally, fairShare }) => !former || tally.drives > 0 || fairShare > 0,
  )
  const max = Math.max(...shown.flatMap(({ tally, fairShare }) => [tally.drives, fairShare])) * 1.08
  const nextIds = new Set(next?.rides.flatMap(({ crew }) => crew.map(({ familyId }) => familyId)))
  const nextNames = listed([...nextIds].map((id) => familyIn(group, id)?.name ?? ''))
  const nextFamilies = `${nextNames} ${nextIds.size > 1 ? 'families' : 'family'}`
  const total = shown.reduce((sum, { tally }) => sum + tally.drives, 0)

  return (
    <>
      {suggested && (
        <Hero tone="action">
          <Text variant="title" heading={2}>{`Next up: the ${suggested.name} family`}</Text>
          <Text>
            {total > 0
              ? `Going by the ${counted(total, 'turn')} done so far.`
              : 'Nobody has taken a turn yet.'}
          </Text>
          {next && (
            <Text variant="detail">
              {`${relativeDay(next.date, dayAt(now, next.zone))} at ${wallClock(next.time)} is already with the ${nextFamilies}.`}
            </Text>
          )}
        </Hero>
      )}
      {cannotBeEven && (
        <Notice
          tone="action"
          title="The turns can't be quite even just now"
          body={`With the times that people can ${wordsFor(group).drive}, some families will do more for a while. It is counted, and evens out when others are free.`}
        />
      )}
      <Section
        title="Turns so far"
        note={`The mark on each bar is that family's fair share, going by ${group.info.shareBy === 'rides' ? 'the rides that its children take' : 'its regular riders'}.`}
      >
        <List>
          {useScreenfulFirst(shown, 4).map((standing) => (
            <FamilyShare key={standing.familyId} group={group} standing={standing} max={max} />
          ))}
        </List>
      </Section>
      <List>
        <ListRow
          icon="clock"
          title="History"
          onPress={() => router.push(`/groups/${group.id}/history`)}
        />
        <ListRow
          icon="dayOff"
          title={`When I can't ${wordsFor(group).drive}`}
          onPress={() => router.push('/settings/availability')}
        />
      </List>
    </>
  )
}
