import { type Custody, daysFrom, homeOn, usualHomeOn } from '@carpool/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { shortDay } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { Row } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useTheme } from '@/ui/theme'
import { Touchable } from '@/ui/touchable'
import { homeName } from './custody-words'

export const NIGHTS_SHOWN = 14

interface Props {
  custody: Custody
  /** The viewer's home, whose nights are filled in. */
  familyId: string
  first: string
  onPress?(date: string): unknown
}

/** A fortnight of nights, each with the name of its home. */
export function Nights({ custody, familyId, first, onPress }: Props): ReactElement {
  const theme = useTheme()
  return (
    <Row wrap gap={6} style={{ alignItems: 'stretch' }}>
      {daysFrom(first, NIGHTS_SHOWN).map((date) => {
        const home = homeOn(custody, date)
        const name = homeName(home, familyId)
        const isOurs = home.familyId === familyId
        const isChanged = home !== usualHomeOn(custody, date)
        const ink = isOurs ? 'onSolid' : 'text'
        const tile = {
          flexGrow: 1,
          flexBasis: 104,
          padding: 10,
          borderRadius: 10,
          backgroundColor: isOurs ? theme.action : theme.card,
        }
        const content = (
          <>
            <Text variant="caption" ink={ink}>
              {shortDay(date)}
            </Text>
            <Row gap={4}>
              <Text variant="strong" ink={ink}>
                {name}
              </Text>
              {isChanged && <Icon name="trade" ink={ink} size={16} />}
            </Row>
          </>
        )
        return onPress ? (
          <Touchable
            key={date}
            aria-label={`${shortDay(date)}: ${name}${isChanged ? ', changed' : ''}`}
            style={tile}
            onPress={() => onPress(date)}
          >
            {content}
          </Touchable>
        ) : (
          <View key={date} style={tile}>
            {content}
          </View>
        )
      })}
    </Row>
  )
}
