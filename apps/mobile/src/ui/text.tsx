import { createContext, memo, type ReactElement, useContext } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { keyedStyle } from './keyed-style'
import { type Ink, TYPE, useTheme } from './theme'

/** True on a solid fill, where text and controls take the contrasting ink. */
export const OnSolid = createContext(false)

export function useInk(ink: Ink): string {
  return useTheme()[useContext(OnSolid) ? 'onSolid' : ink]
}

const VARIANTS = StyleSheet.create(TYPE)
const inked = keyedStyle((color: string) => ({ color, flexShrink: 1 }))

/** Without these, iOS would enlarge a heading as many times as it does body text. */
const RAMPS: Partial<Record<keyof typeof TYPE, TextProps['dynamicTypeRamp']>> = {
  display: 'largeTitle',
  address: 'title2',
  title: 'title2',
}

interface Props extends TextProps {
  variant?: keyof typeof TYPE
  ink?: Ink
  heading?: 1 | 2
  centred?: boolean
}

export const Text = memo(function Text({
  variant = 'body',
  ink = 'text',
  heading,
  centred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      allowFontScaling={variant !== 'fixed'}
      dynamicTypeRamp={RAMPS[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[VARIANTS[variant], inked(useInk(ink)), centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  )
})

export function Detail(props: Props): ReactElement {
  return <Text variant="detail" ink="secondary" {...props} />
}
