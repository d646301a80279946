import { counted, type EventNeed, type Feed } from '@carpool/domain'
import { age } from '@/ui/format'

export function feedPath({ groupId, id }: Pick<Feed, 'groupId' | 'id'>): string {
  return `/groups/${groupId}/calendars/${id}`
}

export function feedState({ isLink, readAt }: Feed, now: number): string {
  return `${isLink ? 'Last read' : 'Uploaded'} ${age(now - readAt)}`
}

export function needsText(needs: EventNeed[]): string {
  return `Needs ${needs.map((need) => `a ${need}`).join(' and ')}`
}

export function waitingText(count: number): string {
  return `${counted(count, 'event needs', 'events need')} a time or a place`
}
