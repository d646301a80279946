import { dayAt, type Message } from '@carpool/domain'
import { memo, type ReactElement } from 'react'
import { act } from '@/data/commands'
import { copyText } from '@/platform/sharing'
import { offer } from '@/ui/dialogs'
import { clockAt, relativeDay } from '@/ui/format'
import { Stack } from '@/ui/layout'
import { OnSolid, Text } from '@/ui/text'
import { useTheme } from '@/ui/theme'
import { Touchable } from '@/ui/touchable'
import { announceSent } from '../shell/outbox-notes'

interface Props {
  message: Message
  before: Message | undefined
  sender: string
  zone: string
  today: string
  mine: boolean
  muted: boolean
  unsent: boolean
  /** Whether the reader may delete anyone's message. */
  organises: boolean
  onDeleted(messageId: string): void
}

export const MessageBubble = memo(function MessageBubble({
  message,
  before,
  sender,
  zone,
  today,
  mine,
  muted,
  unsent,
  organises,
  onDeleted,
}: Props): ReactElement {
  const { action, card } = useTheme()
  const { id: messageId, groupId, senderId, sentAt, text } = message
  const day = dayAt(sentAt, zone)
  const startsDay = !before || dayAt(before.sentAt, zone) !== day

  const openMenu = (): Promise<void> =>
    offer(mine ? 'Your message' : sender, [
      !muted && { label: 'Copy', icon: 'copy', value: () => copyText(text) },
      !mine && {
        label: muted ? `Unmute ${sender}` : `Mute ${sender}`,
        detail: muted ? undefined : 'Hides their messages from you',
        icon: 'bellOff',
        value: () => act('muteUser', { userId: senderId, muted: !muted }),
      },
      !mine && {
        label: 'Report to the organisers',
        icon: 'flag',
        value: async () => {
          const sent = await act('reportMessage', { groupId, senderId, sentAt })
          if (sent) announceSent(sent, 'Your report goes to the organisers.')
        },
      },
      (mine || organises) && {
        label: 'Delete',
        icon: 'remove',
        tone: 'danger',
        value: async () =>
          (await act('deleteMessage', { groupId, messageId })) && onDeleted(messageId),
      },
    ])

  return (
    <Stack gap={8} style={{ paddingTop: before?.senderId === senderId ? 4 : 12 }}>
      {startsDay && (
        <Text variant="caption" ink="secondary" centred>
          {relativeDay(day, today)}
        </Text>
      )}
      <Touchable
        onPress={openMenu}
        style={{
          alignSelf: mine ? 'flex-end' : 'flex-start',
          maxWidth: '85%',
          gap: 2,
          backgroundColor: mine ? action : card,
          borderRadius: 18,
          paddingHorizontal: 14,
          paddingVertical: 8,
        }}
      >
        <OnSolid value={mine}>
          {!mine && (startsDay || before.senderId !== senderId) && (
            <Text variant="caption" ink="action">
              {sender}
            </Text>
          )}
          <Text ink={muted ? 'secondary' : 'text'}>{muted ? 'Muted message' : text}</Text>
          <Text
            variant="caption"
            ink="secondary"
            style={{ fontWeight: '400', alignSelf: 'flex-end' }}
          >
            {unsent ? 'Not sent yet' : clockAt(sentAt, zone)}
          </Text>
        </OnSolid>
      </Touchable>
    </Stack>
  )
})
