import type { ReactElement, Ref } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { keyedStyle } from './keyed-style'

interface Props extends ViewProps {
  ref?: Ref<View>
  gap?: number
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
})
const spacedBy = keyedStyle((gap: number) => ({ gap }))

export function Stack({ gap = 12, grow, style, ...rest }: Props): ReactElement {
  return <View style={[spacedBy(gap), grow && styles.grow, style]} {...rest} />
}

export function Row({ gap = 8, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
}
