import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { keyedStyle } from './keyed-style'
import { TARGET } from './theme'

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown
  style?: StyleProp<ViewStyle>
}

const target = keyedStyle((opacity: number) => ({ minHeight: TARGET, opacity }))

/** Anything that can be tapped: big enough for a thumb, and dimmed while it is pressed. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  disabled,
  ...rest
}: Props): ReactElement {
  // The web's Pressable answers the space bar only for buttons.
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || role === 'button' || disabled) return
    event.preventDefault()
    onPress()
  }
  return (
    <Pressable
      {...{ role, disabled, onKeyDown }}
      onPress={() => onPress()}
      style={({ pressed }) => [target(disabled ? 0.45 : pressed ? 0.6 : 1), style]}
      {...rest}
    />
  )
}
