import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { useTheme } from '@/ui/theme'
import type { MapProps, MapStop } from './map-types'

export const STOP_SIZE = 28
export const CAR_SIZE = 48

export function StopMarker({ mark, done }: MapStop): ReactElement {
  const theme = useTheme()
  const colour = done ? theme.done : theme.text
  return (
    <View
      style={{
        width: STOP_SIZE,
        height: STOP_SIZE,
        borderRadius: STOP_SIZE,
        borderWidth: 3,
        borderColor: colour,
        backgroundColor: done ? colour : theme.card,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: 13, fontWeight: '800', color: done ? theme.onSolid : colour }}
      >
        {done ? '✓' : mark}
      </Text>
    </View>
  )
}

export function CarMarker({ heading, stale }: NonNullable<MapProps['car']>): ReactElement {
  const theme = useTheme()
  const colour = stale ? theme.outline : theme.action
  return (
    <Svg width={CAR_SIZE} height={CAR_SIZE} testID={stale ? 'car-stale' : 'car-live'}>
      {!stale && <Circle cx={24} cy={24} r={24} fill={colour} opacity={0.2} />}
      <Circle cx={24} cy={24} r={14} fill={colour} stroke={theme.card} strokeWidth={3} />
      {heading !== null && (
        <Path
          d="M24 16 L30 30 L24 27 L18 30 Z"
          fill={theme.card}
          transform={`rotate(${heading} 24 24)`}
        />
      )}
    </Svg>
  )
}
