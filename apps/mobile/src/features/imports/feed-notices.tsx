import type { Feed, GroupState, Occurrence } from '@carpool/domain'
import { router } from 'expo-router'
import { Fragment, type ReactElement, type ReactNode } from 'react'
import { can } from '@/data/commands'
import { Button } from '@/ui/button'
import { Notice } from '@/ui/notice'
import { feedPath, feedState, waitingText } from './feed-words'

function OpenFeed({ feed, label }: { feed: Feed; label: string }): ReactElement | null {
  if (!can('editFeed', { groupId: feed.groupId, feedId: feed.id })) return null
  return <Button kind="quiet" label={label} onPress={() => router.push(feedPath(feed))} />
}

export function StaleNotice({
  feed,
  now,
  children,
}: {
  feed: Feed
  now: number
  children?: ReactNode
}): ReactElement | null {
  if (feed.trouble === null) return null
  return (
    <Notice
      title={`${feed.name} may be out of date`}
      body={`${feed.trouble} ${feedState(feed, now)}. No trip was cancelled because of this.`}
    >
      {children}
    </Notice>
  )
}

/** What a group's imported calendars need from an organiser. */
export function FeedNotices({ group, now }: { group: GroupState; now: number }): ReactElement {
  return (
    <>
      {Object.values(group.feeds).map((feed) => (
        <Fragment key={feed.id}>
          <StaleNotice feed={feed} now={now}>
            <OpenFeed feed={feed} label="Open the calendar" />
          </StaleNotice>
          {feed.waiting > 0 && (
            <Notice title={waitingText(feed.waiting)} body={`In ${feed.name}.`}>
              <OpenFeed feed={feed} label="Set them" />
            </Notice>
          )}
        </Fragment>
      ))}
    </>
  )
}

/** Warns everyone on a trip whose event has lost its time, or moved to a place not yet known. */
export function TripInDoubt({
  group,
  occurrence,
}: {
  group: GroupState
  occurrence: Occurrence
}): ReactElement | null {
  const feed = Object.values(group.feeds).find((it) => it.doubtfulIds.includes(occurrence.id))
  if (!feed || occurrence.cancelledBy !== null) return null
  return (
    <Notice
      title="The time or place may be changing"
      body={`${feed.name} has changed this event. What you see here is the old plan, until an organiser settles it.`}
    >
      <OpenFeed feed={feed} label="Settle it" />
    </Notice>
  )
}
