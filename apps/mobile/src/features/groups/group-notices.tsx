import { currentFamilies, type GroupFamily, isOrAre, listed, upcomingOf } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { act } from '@/data/commands'
import { Button } from '@/ui/button'
import { Notice } from '@/ui/notice'
import type { InGroup } from '../shell/subjects'
import { childrenIn, daysRidden, repeatingTrips } from './own-children'

export function familiesToWelcome({ group, viewer }: InGroup): GroupFamily[] {
  return viewer.organises ? currentFamilies(group).filter((it) => it.welcomedAt === null) : []
}

export function AwaitingWelcome({ group, viewer }: InGroup): ReactElement | null {
  if (viewer.welcomedFamilyIds.length > 0) return null
  return (
    <Notice
      icon="clock"
      title="Waiting for a welcome"
      body={`Until an organiser of ${group.info.name} welcomes your family, you see no addresses, pickup times or live rides, and do not drive.`}
    />
  )
}

function ChildrenOnNoTrip({ group, viewer, now }: InGroup & { now: number }): ReactElement | null {
  const trips = repeatingTrips(group, now)
  const idle = childrenIn(group, viewer.familyIds)
    .filter((child) => child.regular && trips.every((it) => daysRidden(it, child).length === 0))
    .filter(({ childId }) =>
      upcomingOf(group, now).every(({ riders }) => riders.every((it) => it.childId !== childId)),
    )
  if (trips.length === 0 || idle.length === 0) return null
  const names = idle.map(({ firstName }) => firstName)
  const leaveOut = (): Promise<unknown> =>
    Promise.all(
      idle.map(({ groupId, childId }) =>
        act('editGroupChild', { groupId, childId, regular: false }),
      ),
    )
  return (
    <Notice
      icon="calendar"
      title={`${listed(names)} ${isOrAre(names)} not on any trip`}
      body={`In ${group.info.name}.`}
    >
      <Button
        kind="quiet"
        label="Choose their days"
        onPress={() => router.push(`/groups/${group.id}/our-rides`)}
      />
      <Button kind="quiet" label="They don't ride" onPress={leaveOut} />
    </Notice>
  )
}

/** The next step for a group that is still coming together. A settled one has none. */
export function GroupNotices({ group, viewer, now }: InGroup & { now: number }): ReactElement {
  const path = `/groups/${group.id}`
  const [newcomer] = familiesToWelcome({ group, viewer })
  return (
    <>
      {newcomer && (
        <Notice
          tone="action"
          icon="invite"
          title={`The ${newcomer.name} family joined ${group.info.name}`}
          body="If you know them, welcome them, so that they can see their pickup times, drive and follow rides."
        >
          <Button
            kind="quiet"
            label="See who joined"
            onPress={() => router.push(`${path}?tab=members`)}
          />
        </Notice>
      )}
      {viewer.organises && Object.keys(group.groupFamilies).length === 1 && (
        <Notice tone="action" icon="invite" title={`Only your family is in ${group.info.name}`}>
          <Button
            kind="quiet"
            label="Invite families"
            onPress={() => router.push(`${path}/invite`)}
          />
        </Notice>
      )}
      <ChildrenOnNoTrip group={group} viewer={viewer} now={now} />
      <AwaitingWelcome group={group} viewer={viewer} />
    </>
  )
}
