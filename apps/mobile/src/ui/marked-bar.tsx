import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from './theme'

/** A bar with a mark on it. It is a picture of numbers that stand beside it. */
export function MarkedBar({
  value,
  mark,
  max,
}: {
  value: number
  mark: number
  max: number
}): ReactElement {
  const { action, wash, text } = useTheme()
  const along = (amount: number): `${number}%` => `${(100 * amount) / Math.max(1, max)}%`
  return (
    <View aria-hidden style={{ height: 22, justifyContent: 'center' }}>
      <View
        style={{ height: 10, borderRadius: 5, backgroundColor: wash.secondary, overflow: 'hidden' }}
      >
        <View style={{ flex: 1, width: along(value), borderRadius: 5, backgroundColor: action }} />
      </View>
      <View
        style={{
          position: 'absolute',
          left: along(mark),
          marginLeft: -1.5,
          width: 3,
          height: 22,
          borderRadius: 2,
          backgroundColor: text,
        }}
      />
    </View>
  )
}
