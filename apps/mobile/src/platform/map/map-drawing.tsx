import type { Point } from '@carpool/domain'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Polyline } from 'react-native-svg'
import { useTheme } from '@/ui/theme'
import type { MapProps } from './map-types'
import { CAR_SIZE, CarMarker, STOP_SIZE, StopMarker } from './markers'
import { useGlide } from './use-glide'

export type Projection = (point: Point) => { x: number; y: number }

function Placed({
  at,
  size,
  children,
}: {
  at: ReturnType<Projection>
  size: number
  children: ReactNode
}): ReactElement {
  return (
    <View style={{ position: 'absolute', left: at.x - size / 2, top: at.y - size / 2 }}>
      {children}
    </View>
  )
}

function Car({
  car,
  project,
}: {
  car: NonNullable<MapProps['car']>
  project: Projection
}): ReactElement {
  return (
    <Placed at={project(useGlide(car))} size={CAR_SIZE}>
      <CarMarker {...car} />
    </Placed>
  )
}

/** The route, the stops and the car, over whatever ground lies beneath. */
export function MapDrawing({
  stops,
  route = [],
  car,
  description,
  project,
}: MapProps & { project: Projection }): ReactElement {
  const { action, card } = useTheme()
  const points = route
    .map(project)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ')
  const line = { points, fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const
  return (
    <View
      role="img"
      aria-label={description}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    >
      <Svg width="100%" height="100%">
        <Polyline {...line} stroke={card} strokeWidth={9} />
        <Polyline {...line} stroke={action} strokeWidth={5} />
      </Svg>
      {stops.map((stop) => (
        <Placed key={stop.id} at={project(stop.point)} size={STOP_SIZE}>
          <StopMarker {...stop} />
        </Placed>
      ))}
      {car && <Car car={car} project={project} />}
    </View>
  )
}
