import { type ReactElement, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { distance } from '@/ui/format'
import { Text } from '@/ui/text'
import { RADIUS, useTheme } from '@/ui/theme'
import { boundsOf, METRES_PER_DEGREE } from './framing'
import { MapDrawing } from './map-drawing'
import type { MapProps } from './map-types'

const PADDING = 32
const GRID = 48

/** A map with no streets, drawn to scale. It stands in wherever real ones cannot be had. */
export function SketchMap(props: MapProps): ReactElement {
  const { height, onPick } = props
  const theme = useTheme()
  const [width, setWidth] = useState(0)
  const { south, west, north, east } = boundsOf(props)
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 }
  const squeeze = Math.cos((centre.lat * Math.PI) / 180)
  const scale = Math.max(
    1,
    Math.min(
      (width - 2 * PADDING) / ((east - west) * squeeze),
      (height - 2 * PADDING) / (north - south),
    ),
  )
  const lines = (length: number): number[] =>
    Array.from({ length: Math.floor(length / GRID) }, (_, index) => (index + 0.7) * GRID)
  const grid = [
    ...lines(width).map((x) => `M${x} 0V${height}`),
    ...lines(height).map((y) => `M0 ${y}H${width}`),
  ]

  function pick({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    onPick?.({
      lat: centre.lat - (locationY - height / 2) / scale,
      lng: centre.lng + (locationX - width / 2) / scale / squeeze,
    })
  }

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onPick !== undefined}
      onResponderRelease={pick}
      style={{
        height,
        borderRadius: RADIUS,
        overflow: 'hidden',
        backgroundColor: theme.wash.secondary,
      }}
    >
      <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
        <Svg width="100%" height="100%" aria-hidden>
          <Path d={grid.join('')} stroke={theme.ground} />
        </Svg>
        <Text
          variant="caption"
          ink="secondary"
          style={{ position: 'absolute', right: 10, bottom: 6 }}
        >
          Each square is {distance((GRID / scale) * METRES_PER_DEGREE)}
        </Text>
      </View>
      <MapDrawing
        {...props}
        project={({ lat, lng }) => ({
          x: width / 2 + (lng - centre.lng) * squeeze * scale,
          y: height / 2 - (lat - centre.lat) * scale,
        })}
      />
    </View>
  )
}
