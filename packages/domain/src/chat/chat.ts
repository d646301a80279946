import { anyMember, onGroup } from '../access'
import { notify } from '../alerts/notify'
import { dayAndClock } from '../alerts/words'
import { forbidden, missing, type World } from '../engine'
import { adultName, organiserIdsOf } from '../groups/members'
import { field, type GroupState, linkId, type Message, rowsOf, type UserState } from '../model'

/** This many stay in the group's scope. Older ones are read in pages of the same size. */
export const CHAT_PAGE_SIZE = 50

const messageText = field.paragraph(1000).min(1, 'Write a message first.')

export function messagesOf(group: GroupState): Message[] {
  return [...rowsOf(group.messages)].sort((a, b) => a.sentAt - b.sentAt)
}

export function unreadMessages(group: GroupState, user: UserState): Message[] {
  const readThrough = user.readMarks[linkId(user.id, group.id)]?.readThrough ?? 0
  return rowsOf(group.messages).filter(
    ({ senderId, sentAt }) =>
      sentAt > readThrough && senderId !== user.id && !user.info.mutedUserIds.includes(senderId),
  )
}

function markRead(world: World, userId: string, groupId: string, through: number): void {
  const id = linkId(userId, groupId)
  const readThrough = Math.max(through, world.user(userId).readMarks[id]?.readThrough ?? 0)
  world.put('readMarks', { id, userId, groupId, readThrough })
}

export const sendMessage = onGroup.command({
  summary: "Send a message to the group's chat",
  input: { text: messageText },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, group, viewer }, { text }) {
    const earlier = messagesOf(group)
    const id = world.newId()
    const sentAt = Math.max(world.now, (earlier.at(-1)?.sentAt ?? 0) + 1)
    world.add('messages', { id, groupId: group.id, senderId: viewer.userId, text, sentAt })
    for (const old of earlier.slice(0, 1 - CHAT_PAGE_SIZE)) world.archive('messages', old)
    // Only ensures that a mark exists: a message sent from a queue says nothing of what was read.
    markRead(world, viewer.userId, group.id, 0)
    return { id }
  },
})

export const readChat = onGroup.command({
  summary: 'Mark the chat as read, up to a message',
  input: { through: field.instant },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, group, viewer }, { through }) {
    markRead(
      world,
      viewer.userId,
      group.id,
      Math.min(through, messagesOf(group).at(-1)?.sentAt ?? 0),
    )
  },
})

export const deleteMessage = onGroup.command({
  summary: 'Delete your own message. An organiser may delete any',
  input: { messageId: field.id },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, group, viewer }, { messageId }) {
    const message = group.messages[messageId]
    if (!message) {
      const where = {
        id: messageId,
        groupId: group.id,
        ...(!viewer.organises && { senderId: viewer.userId }),
      }
      return void world.purges.push({ table: 'messages', where })
    }
    if (message.senderId === viewer.userId || viewer.organises)
      return world.remove('messages', message)
    return forbidden('own_messages_only', 'You can delete your own messages only.')
  },
})

export const reportMessage = onGroup.command({
  summary: "Tell the group's organisers about someone's message",
  input: { senderId: field.id, sentAt: field.instant },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, group, viewer }, { senderId, sentAt }) {
    const others = organiserIdsOf(group).filter((id) => id !== senderId)
    if (others.length === 0) {
      return missing(
        'nobody_to_tell',
        'They are the only organiser. You can mute them, or leave the group.',
      )
    }
    return notify(world, others, ({ locale }) => ({
      topic: 'people',
      title: `A message was reported in ${group.info.name}`,
      body: `${adultName(group, viewer.userId)} reported what ${adultName(group, senderId)} wrote on ${dayAndClock(sentAt, group.info.zone, locale)}.`,
      groupId: group.id,
    }))
  },
})
