import { memo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { Row, Stack } from './layout'
import { Detail, Text } from './text'
import { MARGIN, RADIUS, type Tone, useTheme } from './theme'

export interface LineStop {
  key: string
  time?: string
  title: string
  detail?: string
  /** A stop that has been reached is filled in. */
  reached?: boolean
  tone?: Tone
  trailing?: ReactNode
}

const DOT = 16
const LINE = 4

interface StopProps extends Omit<LineStop, 'key'> {
  large?: boolean
  isFirst: boolean
  isLast: boolean
}

const Stop = memo(function Stop({
  time,
  title,
  detail,
  reached,
  tone = 'action',
  trailing,
  large,
  isFirst,
  isLast,
}: StopProps): ReactElement {
  const theme = useTheme()
  const piece = (drawn: boolean): ReactElement => (
    <View style={{ flex: 1, width: LINE, backgroundColor: drawn ? theme[tone] : undefined }} />
  )
  return (
    <Row role="listitem" gap={12} style={{ alignItems: 'stretch' }}>
      <View style={{ alignItems: 'center' }}>
        {piece(!isFirst)}
        <View
          style={{
            width: DOT,
            height: DOT,
            borderRadius: DOT,
            borderWidth: LINE,
            borderColor: theme[tone],
            backgroundColor: reached ? theme[tone] : theme.card,
          }}
        />
        {piece(!isLast)}
      </View>
      <Row grow wrap gap={0} style={{ paddingVertical: 10, justifyContent: 'space-between' }}>
        <Stack gap={0} style={{ flexGrow: 1, flexBasis: 120, minWidth: 0 }}>
          <Text variant={large ? 'display' : 'strong'}>{title}</Text>
          {detail ? <Detail variant={large ? 'address' : 'detail'}>{detail}</Detail> : null}
        </Stack>
        {time ? (
          <Text variant="label" ink="secondary" style={{ paddingHorizontal: 8 }}>
            {time}
          </Text>
        ) : null}
        {trailing}
      </Row>
    </Row>
  )
})

/** Stops along a line, as on a bus map. It shows both a route to come and a timeline so far. */
export function RouteLine({
  label,
  stops,
  large,
}: {
  label: string
  stops: LineStop[]
  large?: boolean
}): ReactElement {
  const theme = useTheme()
  return (
    <View
      role="list"
      aria-label={label}
      style={{
        backgroundColor: theme.card,
        borderRadius: RADIUS,
        paddingLeft: MARGIN,
        paddingRight: 8,
        paddingVertical: 6,
      }}
    >
      {stops.map(({ key, ...stop }, index) => (
        <Stop
          key={key}
          {...stop}
          large={large}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
        />
      ))}
    </View>
  )
}
