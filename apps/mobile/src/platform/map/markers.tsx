import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { Icon } from '@/ui/icon'
import { useTheme } from '@/ui/theme'
import type { MapProps, MapStop } from './map-types'

export const STOP_SIZE = 28
export const CAR_SIZE = 48

export function StopMarker({ mark, tone }: MapStop): ReactElement {
  const theme = useTheme()
  const colour = theme[tone ?? 'text']
  const ink = tone ? 'onSolid' : 'text'
  return (
    <View
      testID={`stop-${mark}`}
      style={{
        width: STOP_SIZE,
        height: STOP_SIZE,
        borderRadius: STOP_SIZE,
        borderWidth: 3,
        borderColor: colour,
        backgroundColor: tone ? colour : theme.card,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {typeof mark === 'number' ? (
        <Text
          allowFontScaling={false}
          style={{ fontSize: 13, fontWeight: '800', color: theme[ink] }}
        >
          {mark}
        </Text>
      ) : (
        <Icon name={mark} ink={ink} size={16} />
      )}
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
