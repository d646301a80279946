import type { Point, TravelMode } from '@carpool/domain'
import { Linking, Platform } from 'react-native'

export function openDirections({ lat, lng }: Point, mode: TravelMode): Promise<void> {
  const apple = `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=${mode === 'car' ? 'd' : 'w'}`
  const google = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${mode === 'car' ? 'driving' : 'walking'}`
  return Linking.openURL(Platform.OS === 'ios' ? apple : google)
}

export function dial(phone: string): Promise<void> {
  return Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)
}

export function subscribeInCalendarApp(feedUrl: string): Promise<void> {
  return Linking.openURL(feedUrl.replace(/^https?/, 'webcal'))
}

export function openAuthenticator(keyLink: string): Promise<void> {
  return Linking.openURL(keyLink)
}
