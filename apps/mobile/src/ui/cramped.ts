import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { useTextScale } from './text-scale'

const ROOMY_WIDTH = 260

/** Whether text is so large for the screen that what would stand beside it must give way. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_WIDTH
}

export function UnlessCramped({ children }: { children: ReactNode }): ReactNode {
  return useIsCramped() ? null : children
}
