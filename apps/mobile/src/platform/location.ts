import { isInaccurate, type Point } from '@carpool/domain'
import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { Linking } from 'react-native'
import { fixFrom } from './fix-from'
import type { DeviceLocation, LocationAccess } from './location-types'

export const LOCATION_TASK = 'carpool-ride-location'

function accessIn({ status, ios, android }: Location.LocationPermissionResponse): LocationAccess {
  if (status !== 'granted') return status === 'denied' ? 'denied' : 'unasked'
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise'
}

export const location: DeviceLocation = {
  worksInBackground: true,
  openSettings: () => Linking.openSettings(),
  access: async () => accessIn(await Location.getForegroundPermissionsAsync()),

  async askForRide(): Promise<LocationAccess> {
    const access = accessIn(await Location.requestForegroundPermissionsAsync())
    // A ride that starts on screen goes on in the background even if "Always" is refused.
    if (access === 'precise') await Location.requestBackgroundPermissionsAsync().catch(() => {})
    return access
  },

  async current(): Promise<Point | undefined> {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return undefined
    const fix = fixFrom(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    )
    return isInaccurate(fix) ? undefined : { lat: fix.lat, lng: fix.lng }
  },

  async geocode(address): Promise<Point | undefined> {
    // Android's geocoder works only with location permission.
    await Location.requestForegroundPermissionsAsync()
    const [found] = await Location.geocodeAsync(address)
    return found && { lat: found.latitude, lng: found.longitude }
  },

  handleFixes(onFixes, onError): void {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      LOCATION_TASK,
      async ({ data, error }) => {
        if (error) onError(error)
        else await onFixes(data.locations.map(fixFrom)).catch(onError)
      },
    )
  },

  // Android needs both a time and a distance to pass, so a distance here would silence a parked car.
  startSharing: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.OtherNavigation,
      distanceInterval: 0,
      timeInterval: 3000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Ride under way',
        notificationBody: "Your location is shared with this ride's families until it ends.",
      },
    }),

  async stopSharing(): Promise<void> {
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK)
  },
}
