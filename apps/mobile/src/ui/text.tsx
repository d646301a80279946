import { createContext, type ReactElement, useContext } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { type Ink, TYPE, useTheme } from './theme'

/** True on a solid fill, where text and controls take the contrasting ink. */
export const OnSolid = createContext(false)

export function useInk(ink: Ink): string {
  return useTheme()[useContext(OnSolid) ? 'onSolid' : ink]
}

interface Props extends TextProps {
  variant?: keyof typeof TYPE
  ink?: Ink
  heading?: 1 | 2
  centred?: boolean
}

export function Text({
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
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        TYPE[variant],
        { color: useInk(ink), flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  )
}

export function Detail(props: Props): ReactElement {
  return <Text variant="detail" ink="secondary" {...props} />
}
