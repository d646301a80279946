import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

interface Props extends ViewProps {
  gap?: number
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

const GROW = { flex: 1, minWidth: 0 }

export function Stack({ gap = 12, grow, style, ...rest }: Props): ReactElement {
  return <View style={[{ gap }, grow && GROW, style]} {...rest} />
}

export function Row({ gap = 8, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  )
}
