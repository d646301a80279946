import type { Map as LibreMap } from 'maplibre-gl'
import { type ReactElement, useEffect, useEffectEvent, useReducer, useRef, useState } from 'react'
import { View } from 'react-native'
import { RADIUS } from '@/ui/theme'
import { boundsOf } from './framing'
import { MapDrawing } from './map-drawing'
import type { MapProps } from './map-types'
import { SketchMap } from './sketch-map'

/** The build copies the library here, where it finds its own worker. It loads with the first map. */
const LIBRARY = '/vendor/maplibre/maplibre-gl'

async function openMap(container: HTMLElement, styleUrl: string): Promise<LibreMap> {
  const style = await (await fetch(styleUrl)).json()
  const href = `${LIBRARY}.css`
  if (!document.querySelector(`link[href="${href}"]`))
    document.head.append(Object.assign(document.createElement('link'), { rel: 'stylesheet', href }))
  const library: typeof import('maplibre-gl') = await import(/* @metro-ignore */ `${LIBRARY}.mjs`)
  library.setWorkerUrl(`${LIBRARY}-worker.mjs`)
  const map = new library.Map({
    container,
    style,
    dragRotate: false,
    touchPitch: false,
    attributionControl: { compact: true },
  })
  map.touchZoomRotate.disableRotation()
  return map.addControl(new library.NavigationControl({ showCompass: false }))
}

/** Streets from MapLibre under our own drawing. With no style, network or WebGL, the sketch stays. */
export function MapView(props: MapProps): ReactElement {
  const { height, styleUrl, onPick } = props
  const container = useRef<HTMLDivElement>(null)
  const [map, setMap] = useState<LibreMap>()
  const [, redraw] = useReducer((count: number) => count + 1, 0)
  const pick = useEffectEvent((lat: number, lng: number) => onPick?.({ lat, lng }))
  const { south, west, north, east } = boundsOf(props)

  useEffect(() => {
    if (!styleUrl || !container.current) return undefined
    let wanted = true
    const opening = openMap(container.current, styleUrl).catch(() => undefined)
    void opening.then((opened) => {
      opened?.on('move', redraw)
      opened?.on('click', ({ lngLat }) => pick(lngLat.lat, lngLat.wrap().lng))
      opened?.on('error', () => {})
      if (wanted) setMap(opened)
    })
    return () => {
      wanted = false
      setMap(undefined)
      void opening.then((opened) => opened?.remove())
    }
  }, [styleUrl])

  useEffect(() => {
    map?.fitBounds([west, south, east, north], { padding: 36, animate: map.getZoom() > 5 })
  }, [map, south, west, north, east])

  return (
    <View style={{ height, borderRadius: RADIUS, overflow: 'hidden' }}>
      <div
        ref={container}
        style={{ position: 'absolute', inset: 0, visibility: map ? 'visible' : 'hidden' }}
      />
      {map ? (
        <MapDrawing {...props} project={({ lat, lng }) => map.project([lng, lat])} />
      ) : (
        <SketchMap {...props} />
      )}
    </View>
  )
}
