import type { ReactElement } from 'react'
import { type AccessibilityProps, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Badge } from './chip'
import { Icon, type IconName } from './icon'
import { Row } from './layout'
import { COLUMN } from './screen'
import { Text } from './text'
import { TAB_BAR_HEIGHT, useTheme } from './theme'
import { Touchable } from './touchable'

interface Tab<Key> {
  key: Key
  label: string
  badge?: number
}

interface Props<Key, Item = Tab<Key>> {
  tabs: Item[]
  selected: Key
  onSelect(key: Key): void
}

const spoken = ({ label, badge }: Tab<unknown>, isSelected: boolean): AccessibilityProps => ({
  role: 'tab',
  'aria-label': badge ? `${label}, ${badge} new` : label,
  'aria-selected': isSelected,
})

/** The parts of one screen. They wrap when the text is large. */
export function Tabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>): ReactElement {
  const { action, rule } = useTheme()
  return (
    <Row role="tablist" gap={0} wrap>
      {tabs.map((tab) => {
        const isSelected = tab.key === selected
        return (
          <Touchable
            key={tab.key}
            {...spoken(tab, isSelected)}
            onPress={() => onSelect(tab.key)}
            style={{
              flexGrow: 1,
              flexDirection: 'row',
              gap: 4,
              alignItems: 'center',
              justifyContent: 'center',
              paddingHorizontal: 3,
              borderBottomWidth: 3,
              borderColor: isSelected ? action : rule,
            }}
          >
            <Text variant="label" ink={isSelected ? 'action' : 'secondary'}>
              {tab.label}
            </Text>
            <Badge count={tab.badge ?? 0} />
          </Touchable>
        )
      })}
    </Row>
  )
}

/** The app's main sections, along the bottom. */
export function TabBar({
  tabs,
  selected,
  onSelect,
}: Props<string, Tab<string> & { icon: IconName }>): ReactElement {
  const { card, rule, wash } = useTheme()
  return (
    <View
      role="navigation"
      style={{
        backgroundColor: card,
        borderTopWidth: 1,
        borderColor: rule,
        paddingBottom: useSafeAreaInsets().bottom,
      }}
    >
      <Row role="tablist" gap={0} style={[COLUMN, { height: TAB_BAR_HEIGHT }]}>
        {tabs.map((tab) => {
          const isSelected = tab.key === selected
          const ink = isSelected ? 'action' : 'secondary'
          return (
            <Touchable
              key={tab.key}
              {...spoken(tab, isSelected)}
              onPress={() => onSelect(tab.key)}
              style={{
                flexGrow: 1,
                flexBasis: 0,
                minWidth: 0,
                alignItems: 'center',
                gap: 2,
                paddingVertical: 6,
              }}
            >
              <View
                style={{
                  paddingHorizontal: 18,
                  paddingVertical: 4,
                  borderRadius: 16,
                  backgroundColor: isSelected ? wash.action : undefined,
                }}
              >
                <Icon name={tab.icon} ink={ink} size={22} />
                <View style={{ position: 'absolute', left: 34, top: -2 }}>
                  <Badge count={tab.badge ?? 0} />
                </View>
              </View>
              <Text variant="fixed" ink={ink}>
                {tab.label}
              </Text>
            </Touchable>
          )
        })}
      </Row>
    </View>
  )
}
