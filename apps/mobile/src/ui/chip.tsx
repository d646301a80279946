import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from './icon'
import { Row } from './layout'
import { OnSolid, Text } from './text'
import { type Tone, useTheme } from './theme'

export interface Status {
  label: string
  icon: IconName
  tone: Tone
}

/** A status is always a word and an icon as well as a colour. */
export const Chip = memo(function Chip({ label, icon, tone }: Status): ReactElement {
  const backgroundColor = useTheme().wash[tone]
  return (
    <Row
      gap={4}
      style={{
        backgroundColor,
        alignSelf: 'flex-start',
        maxWidth: '100%',
        borderRadius: 8,
        paddingHorizontal: 8,
        paddingVertical: 3,
      }}
    >
      <OnSolid value={false}>
        <Icon name={icon} ink={tone} size={14} />
        <Text variant="caption" ink={tone}>
          {label}
        </Text>
      </OnSolid>
    </Row>
  )
})

export function Badge({ count }: { count: number }): ReactElement | null {
  const backgroundColor = useTheme().action
  if (count === 0) return null
  return (
    <View style={{ backgroundColor, borderRadius: 20, minWidth: 18, paddingHorizontal: 5 }}>
      <Text variant="fixed" ink="onSolid" centred>
        {count > 49 ? '50+' : count}
      </Text>
    </View>
  )
}
