import { type Fix, isInaccurate, type Point, REPORT_INTERVAL_MS } from '@carpool/domain'
import { fixFrom } from './fix-from'
import type { DeviceLocation, LocationAccess } from './location-types'

// Expo's web wrapper mixes up watch ids and returns fixes of any age, so this asks the browser.
const FRESH = { enableHighAccuracy: true, maximumAge: 0, timeout: 12_000 }

let deliver: (reading: GeolocationPosition) => void = () => {}
let stopWatching: (() => void) | undefined

function readOnce(): Promise<Fix | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (reading) => resolve(fixFrom(reading)),
      resolve,
      FRESH,
    ),
  )
}

export const location: DeviceLocation = {
  worksInBackground: false,

  async access(): Promise<LocationAccess> {
    if (!window.isSecureContext) return 'denied'
    const { state } = await navigator.permissions.query({ name: 'geolocation' })
    return ({ granted: 'precise', denied: 'denied', prompt: 'unasked' } as const)[state]
  },

  async askForRide(): Promise<LocationAccess> {
    const reading = await readOnce()
    return 'code' in reading && reading.code === reading.PERMISSION_DENIED ? 'denied' : 'precise'
  },

  async current(): Promise<Point | undefined> {
    const fix = await readOnce()
    return 'code' in fix || isInaccurate(fix) ? undefined : { lat: fix.lat, lng: fix.lng }
  },

  handleFixes(onFixes, onError): void {
    deliver = (reading): void => void onFixes([fixFrom(reading)]).catch(onError)
  },

  async startSharing(): Promise<void> {
    if (stopWatching) return
    const { geolocation } = navigator
    const watch = geolocation.watchPosition(deliver, null, { ...FRESH, timeout: undefined })
    // A watch says nothing while the car is parked.
    const poll = setInterval(
      () => geolocation.getCurrentPosition(deliver, null, FRESH),
      REPORT_INTERVAL_MS / 3,
    )
    stopWatching = (): void => {
      geolocation.clearWatch(watch)
      clearInterval(poll)
    }
  },

  async stopSharing(): Promise<void> {
    stopWatching?.()
    stopWatching = undefined
  },
}
