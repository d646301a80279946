import { useLocalSearchParams } from 'expo-router'

/** Where to carry on after signing in or setting up. Only a path inside the app is taken. */
export function useNextPath(): { next?: string } {
  const { next } = useLocalSearchParams()
  return typeof next === 'string' && /^\/\w[\w/-]*$/.test(next) ? { next } : {}
}
