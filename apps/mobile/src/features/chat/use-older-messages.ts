import { HISTORY } from '@carpool/contract'
import { CHAT_PAGE_SIZE, type GroupState, type Message, messagesOf } from '@carpool/domain'
import { useRef, useState } from 'react'
import { client } from '@/data/client'

interface OlderMessages {
  messages: Message[]
  mayHaveMore: boolean
  load(): Promise<void>
  forget(id: string): void
}

/** The messages from before those that the group's scope holds, a page at a time. */
export function useOlderMessages(group: GroupState): OlderMessages {
  const recent = messagesOf(group)
  const [oldestRecent] = recent
  const [pages, setPages] = useState({
    anchorId: oldestRecent?.id,
    messages: [] as Message[],
    exhausted: false,
  })
  const loading = useRef(false)

  // A new message pushes the oldest out of the scope. The pages would then have a hole, so they start again.
  const current =
    pages.anchorId === oldestRecent?.id
      ? pages
      : { anchorId: oldestRecent?.id, messages: [], exhausted: false }
  const before = (current.messages[0] ?? oldestRecent)?.sentAt

  async function load(): Promise<void> {
    if (loading.current || current.exhausted || before === undefined) return
    loading.current = true
    const page = await client.call(HISTORY.messages, { groupId: group.id, before })
    loading.current = false
    if (page.ok)
      setPages({
        ...current,
        messages: [...page.value.reverse(), ...current.messages],
        exhausted: page.value.length < CHAT_PAGE_SIZE,
      })
  }

  return {
    load,
    messages: current.messages,
    mayHaveMore: !current.exhausted && recent.length > CHAT_PAGE_SIZE / 2,
    forget: (id) =>
      setPages({ ...current, messages: current.messages.filter((message) => message.id !== id) }),
  }
}
