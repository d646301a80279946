import { type ReactElement, useCallback } from 'react'
import { FlatList, type FlatListProps, View } from 'react-native'
import { COLUMN } from './screen'
import { MARGIN } from './theme'

/** A list that renders only what is near the screen, a few rows on each frame. */
export function LongList<Item>({
  gap = 0,
  ...list
}: FlatListProps<Item> & { gap?: number }): ReactElement {
  // With a `gap` style, its guess at where later rows lie falls short, and it renders dozens at once.
  const Gap = useCallback(() => <View style={{ height: gap }} />, [gap])
  return (
    <FlatList
      tabIndex={0}
      windowSize={7}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={8}
      scrollEventThrottle={16}
      ItemSeparatorComponent={gap > 0 ? Gap : undefined}
      ListHeaderComponentStyle={{ marginBottom: gap / 2 }}
      contentContainerStyle={[COLUMN, { padding: MARGIN }]}
      {...list}
    />
  )
}
