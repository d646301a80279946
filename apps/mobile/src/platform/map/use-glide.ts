import type { Point } from '@carpool/domain'
import { useEffect, useRef, useState } from 'react'

const GLIDE_MS = 900

/** Follows a point smoothly, so that the car slides from one fix to the next. */
export function useGlide({ lat, lng }: Point): Point {
  const [shown, setShown] = useState({ lat, lng })
  const latest = useRef(shown)
  useEffect(() => {
    const from = latest.current
    if (from.lat === lat && from.lng === lng) return undefined
    const startedAt = Date.now()
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, (Date.now() - startedAt) / GLIDE_MS)
      latest.current = {
        lat: from.lat + (lat - from.lat) * share,
        lng: from.lng + (lng - from.lng) * share,
      }
      setShown(latest.current)
      if (share < 1) frame = requestAnimationFrame(step)
    })
    return () => cancelAnimationFrame(frame)
  }, [lat, lng])
  return shown
}
