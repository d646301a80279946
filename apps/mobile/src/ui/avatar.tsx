import { memo, type ReactElement } from 'react'
import { Text, View } from 'react-native'
import { Icon, type IconName } from './icon'
import { type Tone, useTheme } from './theme'

/** Each carries white text at 4.5:1 or more, in either theme. */
const COLOURS = [
  '#B4432B',
  '#0F766E',
  '#6D3FC0',
  '#A3551A',
  '#B02E6B',
  '#2563A8',
  '#4D6B1B',
  '#7A4B6B',
]

/** A name's initial, in a colour that stays with that name. */
export const Avatar = memo(function Avatar({
  name,
  size = 36,
}: {
  name: string
  size?: number
}): ReactElement {
  const letters = [...name]
  const hash = letters.reduce((sum, letter) => (sum * 31 + (letter.codePointAt(0) ?? 0)) % 997, 0)
  const backgroundColor = COLOURS[hash % COLOURS.length]
  return (
    <View
      aria-hidden
      style={{
        backgroundColor,
        width: size,
        height: size,
        borderRadius: size,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: '#FFFFFF', fontSize: size * 0.44, fontWeight: '700' }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  )
})

/** Stands where an avatar would, for something that is not a person. */
export function IconDisc({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  return (
    <View style={{ backgroundColor: useTheme().wash[tone], borderRadius: 22, padding: 10 }}>
      <Icon name={icon} ink={tone} size={22} />
    </View>
  )
}
