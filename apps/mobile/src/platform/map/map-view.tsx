import type { Point } from '@carpool/domain'
import Constants from 'expo-constants'
import { type ReactElement, useEffect, useMemo, useRef } from 'react'
import { Platform, View } from 'react-native'
import NativeMap, { type LatLng, Marker, Polyline } from 'react-native-maps'
import { RADIUS, useIsDark, useTheme } from '@/ui/theme'
import { boundsOf } from './framing'
import type { MapProps } from './map-types'
import { CarMarker, StopMarker } from './markers'
import { SketchMap } from './sketch-map'
import { useGlide } from './use-glide'

const CENTRED = { x: 0.5, y: 0.5 }
const ROOM = 1.35

const latLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })

function Car({ car }: { car: NonNullable<MapProps['car']> }): ReactElement {
  return (
    <Marker coordinate={latLng(useGlide(car))} anchor={CENTRED} zIndex={1}>
      <CarMarker {...car} />
    </Marker>
  )
}

function StreetMap(props: MapProps): ReactElement {
  const { description, height, stops, route, car, onPick } = props
  const { action } = useTheme()
  const map = useRef<NativeMap>(null)
  const { south, west, north, east } = boundsOf(props)
  const region = useMemo(
    () => ({
      latitude: (south + north) / 2,
      longitude: (west + east) / 2,
      latitudeDelta: (north - south) * ROOM,
      longitudeDelta: (east - west) * ROOM,
    }),
    [south, west, north, east],
  )
  useEffect(() => map.current?.animateToRegion(region), [region])

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height, borderRadius: RADIUS, overflow: 'hidden' }}
    >
      <NativeMap
        ref={map}
        style={{ flex: 1 }}
        initialRegion={region}
        userInterfaceStyle={useIsDark() ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {route && <Polyline coordinates={route.map(latLng)} strokeColor={action} strokeWidth={5} />}
        {stops.map((stop) => (
          <Marker key={stop.id} coordinate={latLng(stop.point)} anchor={CENTRED}>
            <StopMarker {...stop} />
          </Marker>
        ))}
        {car && <Car car={car} />}
      </NativeMap>
    </View>
  )
}

export function MapView(props: MapProps): ReactElement {
  // Without a Google key, mounting the map crashes an Android app.
  const hasStreets = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMaps === true
  return hasStreets ? <StreetMap {...props} /> : <SketchMap {...props} />
}
