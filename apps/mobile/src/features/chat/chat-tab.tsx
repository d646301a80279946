import {
  adultName,
  dayAt,
  type Message,
  MINUTE_MS,
  messagesOf,
  unreadMessages,
} from '@carpool/domain'
import { useIsFocused } from 'expo-router'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { act } from '@/data/commands'
import { useClient, useNow, useUser } from '@/data/state'
import { Button, IconButton } from '@/ui/button'
import { onEnter } from '@/ui/enter-key'
import { Row, Stack } from '@/ui/layout'
import { LongList } from '@/ui/long-list'
import { Footer } from '@/ui/screen'
import { Awaited, Empty } from '@/ui/states'
import { TextBox } from '@/ui/text-field'
import { OutboxNotes } from '../shell/outbox-notes'
import type { InGroup } from '../shell/subjects'
import { drafts } from './drafts'
import { MessageBubble } from './message-bubble'
import { useOlderMessages } from './use-older-messages'

function Composer({ groupId, userId }: { groupId: string; userId: string }): ReactElement {
  const key = `${userId} ${groupId}`
  const [text, setText] = useState(drafts.get(key) ?? '')

  function type(typed: string): void {
    drafts.set(key, typed)
    setText(typed)
  }

  async function send(): Promise<void> {
    if (text.trim() === '') return
    type('')
    if (!(await act('sendMessage', { groupId, text }))) type(text + (drafts.get(key) ?? ''))
  }

  return (
    <Footer>
      <OutboxNotes
        refusedOnly
        about={({ name, input }) => name === 'sendMessage' && input.groupId === groupId}
      />
      <Row gap={4} style={{ alignItems: 'flex-end' }}>
        <TextBox
          label="Message"
          placeholder="Message the group"
          multiline
          numberOfLines={text.length > 30 ? 3 : 1}
          value={text}
          onChange={type}
          onKeyPress={onEnter(send)}
          style={{ flex: 1, maxHeight: 120, borderRadius: 24 }}
        />
        <IconButton label="Send" icon="send" disabled={text.trim() === ''} onPress={send} />
      </Row>
    </Footer>
  )
}

export function ChatTab({ group, viewer }: InGroup): ReactElement {
  const user = useUser()
  const older = useOlderMessages(group)
  const unsent = useClient(
    ({ outbox }) =>
      outbox.filter(
        (it) =>
          it.name === 'sendMessage' && it.input.groupId === group.id && !it.failure && !it.landed,
      ).length,
  )
  const newestFirst: Message[] = [...older.messages, ...messagesOf(group)].reverse()
  const through = Math.max(0, ...unreadMessages(group, user).map(({ sentAt }) => sentAt))
  const focused = useIsFocused()
  const today = dayAt(useNow(MINUTE_MS), group.info.zone)

  useEffect(() => {
    if (focused && through > 0) void client.send('readChat', { groupId: group.id, through })
  }, [focused, through, group.id])

  return (
    <>
      {newestFirst.length === 0 ? (
        <Stack grow style={{ justifyContent: 'center', padding: 16, overflow: 'hidden' }}>
          <Empty
            icon="chat"
            title="No messages yet"
            body="Keep carpool talk here, apart from your texts."
          />
        </Stack>
      ) : (
        <LongList
          inverted
          data={newestFirst}
          keyExtractor={({ id }) => id}
          onEndReached={older.load}
          ListFooterComponent={
            !older.mayHaveMore ? null : older.failure ? (
              <Awaited query={{ error: older.failure, refetch: older.load }} />
            ) : (
              <Button kind="quiet" label="Earlier messages" onPress={older.load} />
            )
          }
          renderItem={({ item, index }) => (
            <MessageBubble
              message={item}
              before={newestFirst[index + 1]}
              sender={adultName(group, item.senderId)}
              zone={group.info.zone}
              today={today}
              mine={item.senderId === user.id}
              muted={user.info.mutedUserIds.includes(item.senderId)}
              unsent={index < unsent}
              organises={viewer.organises}
              onDeleted={older.forget}
            />
          )}
        />
      )}
      <Composer groupId={group.id} userId={user.id} />
    </>
  )
}
