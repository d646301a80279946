import type { ReactElement, ReactNode } from 'react'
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
      {stops.map(({ key, time, title, detail, reached, tone = 'action', trailing }, index) => {
        const piece = (drawn: boolean): ReactElement => (
          <View
            style={{ flex: 1, width: LINE, backgroundColor: drawn ? theme[tone] : undefined }}
          />
        )
        return (
          <Row key={key} role="listitem" gap={12} style={{ alignItems: 'stretch' }}>
            <View style={{ alignItems: 'center' }}>
              {piece(index > 0)}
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
              {piece(index < stops.length - 1)}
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
      })}
    </View>
  )
}
