import type { Failure } from '@carpool/client'
import { HISTORY } from '@carpool/contract'
import { CHAT_PAGE_SIZE, type GroupState, type Message, messagesOf } from '@carpool/domain'
import { useCallback, useRef, useState } from 'react'
import { client } from '@/data/client'

interface OlderMessages {
  messages: Message[]
  mayHaveMore: boolean
  /** Why the last page did not come. */
  failure: Failure | undefined
  load(): Promise<void>
  forget(id: string): void
}

/** The messages from before those that the group's scope holds, a page at a time. */
export function useOlderMessages(group: GroupState): OlderMessages {
  const recent = messagesOf(group)
  const [pages, setPages] = useState({ recent, messages: [] as Message[], exhausted: false })
  const [failure, setFailure] = useState<Failure>()
  const loading = useRef(false)

  const [oldest] = recent
  if (pages.recent[0]?.id !== oldest?.id || pages.recent.at(-1)?.id !== recent.at(-1)?.id) {
    // New messages push old ones out of the scope. They join the pages, unless that would leave a hole.
    const joins = pages.recent.some(({ id }) => id === oldest?.id)
    const pushedOut = pages.recent.filter(
      ({ sentAt }) => recent.length === CHAT_PAGE_SIZE && sentAt < (oldest?.sentAt ?? 0),
    )
    setPages({
      recent,
      messages: joins ? [...pages.messages, ...pushedOut] : [],
      exhausted: joins && pages.exhausted,
    })
  }
  const before = (pages.messages[0] ?? oldest)?.sentAt

  async function load(): Promise<void> {
    if (loading.current || pages.exhausted || before === undefined) return
    loading.current = true
    const page = await client.call(HISTORY.messages, { groupId: group.id, before })
    loading.current = false
    setFailure(page.ok ? undefined : page.failure)
    if (!page.ok) return
    const earlier = page.value.reverse()
    setPages((now) =>
      (now.messages[0] ?? now.recent[0])?.sentAt === before
        ? {
            ...now,
            messages: [...earlier, ...now.messages],
            exhausted: earlier.length < CHAT_PAGE_SIZE,
          }
        : now,
    )
  }

  return {
    load,
    failure,
    messages: pages.messages,
    mayHaveMore: !pages.exhausted && recent.length > CHAT_PAGE_SIZE / 2,
    forget: useCallback(
      (id) =>
        setPages((now) => ({
          ...now,
          messages: now.messages.filter((message) => message.id !== id),
        })),
      [],
    ),
  }
}
