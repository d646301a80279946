import { z } from 'zod'
import { anyMember, onAccount } from '../access'
import { alertTopic, field, rowsOf } from '../model'

const MAX_MUTED = 200

export const phone = z
  .string()
  .trim()
  .regex(/^(\+?[\d ().-]{5,24})?$/, 'Enter a phone number, like 555 010 0123.')

export const editProfile = onAccount.command({
  summary: 'Change your name or phone number',
  input: { displayName: field.displayName.optional(), phone: phone.optional() },
  offline: 'queue',
  guard: anyMember,
  run({ world, user }, { displayName = user.info.displayName, phone = user.info.phone ?? '' }) {
    world.edit('users', user.info, { displayName, phone: phone || null })
  },
})

export const setAlertTopic = onAccount.command({
  summary: 'Turn one kind of alert on or off. The inbox gets them all regardless',
  input: { topic: alertTopic, on: z.boolean() },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, user }, { topic, on }) {
    const others = user.info.silencedTopics.filter((it) => it !== topic)
    world.edit('users', user.info, { silencedTopics: on ? others : [...others, topic] })
  },
})

export const setEmailAlerts = onAccount.command({
  summary: 'Get alerts by e-mail too, or stop',
  input: { emailAlerts: z.boolean() },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run: ({ world, user }, changes) => void world.edit('users', user.info, changes),
})

export const readAlerts = onAccount.command({
  summary: 'Mark the inbox as read, up to an instant',
  input: { through: field.instant },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, user }, { through }) {
    for (const alert of rowsOf(world.inbox(user.id).notifications)) {
      if (alert.readAt === null && alert.createdAt <= through)
        world.edit('notifications', alert, { readAt: world.now })
    }
  },
})

export const muteUser = onAccount.command({
  summary: "Hide or show someone's chat messages",
  input: { userId: field.id, muted: z.boolean() },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, user }, { userId, muted }) {
    const others = user.info.mutedUserIds.filter((id) => id !== userId)
    world.edit('users', user.info, {
      mutedUserIds: muted ? [...others, userId].slice(-MAX_MUTED) : others,
    })
  },
})
