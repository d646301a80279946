import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { UnlessCramped } from './cramped'
import { Icon, type IconName } from './icon'
import { keyedStyle } from './keyed-style'
import { Row, Stack } from './layout'
import { Detail, OnSolid, Text } from './text'
import { MARGIN, RADIUS, type Tone, useTheme } from './theme'
import { Touchable } from './touchable'

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    flexGrow: 1,
    flexBasis: 170,
    minWidth: 0,
    minHeight: 56,
    paddingVertical: 10,
    paddingLeft: MARGIN,
    paddingRight: 12,
  },
  beforeTrailing: { paddingRight: 4 },
  trailing: { paddingRight: 8, paddingVertical: 4, maxWidth: '100%' },
})
const ruledAbove = keyedStyle((borderColor: string) => ({ borderTopWidth: 1, borderColor }))

export function Section({
  title,
  note,
  children,
}: {
  title: string
  note?: string
  children: ReactNode
}): ReactElement {
  return (
    <Stack gap={8}>
      <Text variant="label" ink="secondary" heading={2}>
        {title}
      </Text>
      {children}
      {note ? <Detail>{note}</Detail> : null}
    </Stack>
  )
}

export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack style={{ backgroundColor: useTheme().card, borderRadius: RADIUS, padding: MARGIN }}>
      {children}
    </Stack>
  )
}

/** The one thing on a screen that matters most, as a solid block of its tone. */
export function Hero({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <Stack style={{ backgroundColor: useTheme()[tone], borderRadius: 22, padding: 20 }}>
      <OnSolid value>{children}</OnSolid>
    </Stack>
  )
}

/** Rows on one card, with a rule between them. */
export function List({ children }: { children: ReactNode }): ReactElement | null {
  const { card, rule } = useTheme()
  const rows = Children.toArray(children).filter(isValidElement)
  if (rows.length === 0) return null
  return (
    <View style={{ backgroundColor: card, borderRadius: RADIUS, overflow: 'hidden' }}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && ruledAbove(rule)}>
          {row}
        </View>
      ))}
    </View>
  )
}

interface RowProps {
  title: string
  detail?: string
  icon?: IconName
  /** Left out when large text needs its room. */
  leading?: ReactNode
  /** Under the detail, and part of what is tapped. */
  children?: ReactNode
  /** A control of its own, beside what is tapped. */
  trailing?: ReactNode
  tone?: Tone
  /** It answers a question and leads nowhere, so it has no arrow. */
  isAnswer?: boolean
  onPress?(): unknown
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  children,
  trailing,
  tone,
  isAnswer,
  onPress,
}: RowProps): ReactElement {
  const style = [styles.content, Boolean(trailing) && styles.beforeTrailing]
  const content = (
    <>
      {leading ? (
        <UnlessCramped>{leading}</UnlessCramped>
      ) : (
        icon && <Icon name={icon} ink={tone ?? 'secondary'} />
      )}
      <Stack gap={2} grow>
        <Text variant={detail || tone || leading || children ? 'strong' : 'body'} ink={tone}>
          {title}
        </Text>
        {detail ? <Detail>{detail}</Detail> : null}
        {children}
      </Stack>
      {onPress && !trailing && !tone && !isAnswer && <Icon name="next" ink="secondary" />}
    </>
  )
  return (
    <Row gap={0} wrap style={styles.row}>
      {onPress ? (
        <Touchable style={style} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {trailing && (
        <Row gap={0} style={styles.trailing}>
          {trailing}
        </Row>
      )}
    </Row>
  )
}
