import { HISTORY } from '@carpool/contract'
import { counted, familyIn, type GroupState, type HistoryEntry, listed } from '@carpool/domain'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { client } from '@/data/client'
import { shown } from '@/data/commands'
import { unwrap } from '@/data/queries'
import { saveFile } from '@/platform/sharing'
import { Button, IconButton } from '@/ui/button'
import { dayWithYear, wallClock } from '@/ui/format'
import { List, ListRow } from '@/ui/list'
import { LongList } from '@/ui/long-list'
import { Screen } from '@/ui/screen'
import { Awaited, Empty, Loading } from '@/ui/states'
import { Detail } from '@/ui/text'
import { inGroup } from '../shell/subjects'

interface EntryProps {
  group: GroupState
  entry: HistoryEntry
  /** The family whose fair share is being explained, if any. */
  sharerId: string | undefined
}

const Entry = memo(function Entry({ group, entry, sharerId }: EntryProps): ReactElement {
  const { title, date, time, drives, shares } = entry
  return (
    <List>
      <ListRow
        title={`${dayWithYear(date)}, ${wallClock(time)}`}
        detail={`${title} · ${listed(drives.map((it) => familyIn(group, it.familyId)?.name ?? ''))} · ${counted(drives[0]?.ridersCarried ?? 0, 'rider')}`}
      >
        {sharerId && <Detail>Adds {shares[sharerId]?.toFixed(2)} to their fair share</Detail>}
      </ListRow>
    </List>
  )
})

export const HistoryScreen = inGroup(function History({ group }): ReactElement {
  const groupId = group.id
  const { familyId, show } = useLocalSearchParams<{ familyId?: string; show?: string }>()
  const history = useInfiniteQuery({
    queryKey: ['history', groupId],
    initialPageParam: null as { at: number; id: string } | null,
    queryFn: ({ pageParam: before }) => unwrap(client.call(HISTORY.drives, { groupId, before })),
    getNextPageParam: ({ entries, more }) => (more ? entries.at(-1) : undefined),
  })
  const family = familyId ? familyIn(group, familyId) : undefined
  const ofShares = family && show === 'shares'
  const counts = ({ drives, shares }: HistoryEntry): boolean =>
    !family ||
    (ofShares
      ? family.familyId in shares
      : drives.some((drive) => drive.familyId === family.familyId))
  const entries = history.data?.pages.flatMap((page) => page.entries).filter(counts) ?? []

  async function download(): Promise<void> {
    const file = shown(await client.call(HISTORY.csv, { groupId }))
    if (file) await saveFile('carpool-history.csv', file.csv, 'text/csv')
  }

  const footer = history.error ? (
    <Awaited query={history} />
  ) : history.isFetching ? (
    <Loading />
  ) : history.hasNextPage ? (
    <Button kind="quiet" label="Earlier trips" onPress={history.fetchNextPage} />
  ) : entries.length === 0 ? (
    <Empty icon="clock" title="Nothing yet" body="A ride counts here once it has ended." />
  ) : null

  return (
    <Screen
      fixed
      title={family ? `${family.name}: ${ofShares ? 'fair share' : 'turns'}` : 'History'}
      subtitle={group.info.name}
      back={`/groups/${groupId}?tab=fairness`}
      actions={
        entries.length > 0 && (
          <IconButton label="Export as CSV" icon="download" onPress={download} />
        )
      }
    >
      <LongList
        data={entries}
        keyExtractor={({ id }) => id}
        gap={8}
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        ListFooterComponent={footer}
        renderItem={({ item }) => (
          <Entry group={group} entry={item} sharerId={ofShares ? family.familyId : undefined} />
        )}
      />
    </Screen>
  )
})
