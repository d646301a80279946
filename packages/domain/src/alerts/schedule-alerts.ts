import { viewerOf } from '../access'
import type { World } from '../engine'
import type { GroupState, Occurrence, User } from '../model'
import { isOpen } from '../rides/ride-state'
import { byTime } from '../schedule/occurrences'
import { dayAt } from '../time'
import { aboutRide, isImminent } from './about-ride'
import { wantsAlert } from './alert-message'
import type { News } from './news'
import { type Alert, notify } from './notify'
import { isRetimed, newsOf } from './schedule-news'
import { withTimesTold } from './time-news'
import { counted, dayAndClock } from './words'

const isUrgent = ({ occurrence, wasImminent }: News, now: number): boolean =>
  wasImminent || isImminent(occurrence, now)

/** Keeps, on the occurrence, what its families have now been told. */
function noteTold(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  news: News[],
  retimed: boolean,
): void {
  const major = news.some((it) => it.major)
  const seenByFamilyIds = (world.userId && viewerOf(group, world.userId)?.familyIds) || []
  const isClose =
    news.some((it) => isUrgent(it, world.now)) ||
    occurrence.date === dayAt(world.now, occurrence.zone)
  const notice = major && isClose ? { at: world.now, seenByFamilyIds } : occurrence.notice
  world.edit('occurrences', occurrence, { ...withTimesTold(occurrence, retimed), notice })
}

/** However much one command changed in a group, each person gets one alert for it. */
function alertFor(world: World, group: GroupState, user: User, all: News[]): Alert {
  const [first] = [...all].sort((a, b) => byTime(a.occurrence, b.occurrence)) as [News]
  const { occurrence, title, summary } = first
  const count = new Set(all.map((it) => it.occurrence.id)).size
  const urgent = all.some((it) => isUrgent(it, world.now))
  const { topic } = [first, ...all].find((it) => wantsAlert(user, it)) ?? first
  const about = (body: News['body']): Alert => ({
    ...aboutRide(world, occurrence, topic, title, body)(user),
    urgent,
  })
  if (count === 1) {
    const rest = (ride: string, locale: string): string[] =>
      all
        .filter((it) => it !== first)
        .map((it) => (it.topic === 'schedule' ? it.body(ride, locale) : `${it.title}.`))
    return about((ride, locale) => [first.body(ride, locale), ...rest(ride, locale)].join(' '))
  }
  const alike = all.filter((it) => it.summary === summary).length === count
  const times = all.filter((it) => it.givesTime && it.occurrence.id === occurrence.id)
  const { body } = about((ride, locale) =>
    [
      `In ${group.info.name}, starting ${dayAndClock(occurrence.at, occurrence.zone, locale)}.`,
      ...times.map((it) => it.body(ride, locale)),
    ].join(' '),
  )
  return {
    topic,
    title: `${counted(count, 'ride')} ${alike ? summary : 'changed'}`,
    body,
    groupId: group.id,
    urgent,
  }
}

/** Compares each occurrence with how it was, so that no command has to remember whom to tell. */
export function alertScheduleChanges(world: World): void {
  const byGroup = new Map<GroupState, Map<string, News[]>>()
  for (const { before, after, archived } of world.changed('occurrences')) {
    const occurrence = (after ?? before) as Occurrence
    const group = world.findGroup(occurrence.groupId)
    if (!group || archived || !isOpen(occurrence, world.now)) continue
    const news = newsOf(world, group, before, after)
    if (after) noteTold(world, group, after, news, isRetimed(before, after))

    const byUser = byGroup.get(group) ?? new Map<string, News[]>()
    byGroup.set(group, byUser)
    for (const item of news) {
      for (const userId of new Set(item.userIds))
        byUser.set(userId, [...(byUser.get(userId) ?? []), item])
    }
  }
  for (const [group, byUser] of byGroup) {
    for (const [userId, news] of byUser)
      if (viewerOf(group, userId))
        notify(world, [userId], (user) => alertFor(world, group, user, news))
  }
}
