import type { ReactElement } from 'react'
import { useServerInfo } from '@/data/queries'
import type { MapProps } from '@/platform/map/map-types'
import { MapView } from '@/platform/map/map-view'
import { useIsDark } from '@/ui/theme'

export function StreetMap(props: Omit<MapProps, 'styleUrl'>): ReactElement {
  const style = useServerInfo()?.mapStyle
  const dark = useIsDark()
  return <MapView {...props} styleUrl={dark ? style?.dark : style?.light} />
}
