import { useWindowDimensions } from 'react-native'

/** How many times its usual size the system has made text. */
export const useTextScale = (): number => useWindowDimensions().fontScale
