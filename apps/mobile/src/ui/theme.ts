import { Appearance, Platform, type TextStyle } from 'react-native'
import { create } from 'zustand'

const LIGHT = {
  ground: '#F6F5F1',
  card: '#FFFFFF',
  rule: '#E4E2DB',
  outline: '#7C8490',
  text: '#16191D',
  secondary: '#555D68',
  action: '#1D4ED8',
  done: '#166534',
  attention: '#92400E',
  danger: '#B91C1C',
  /** Text on a solid fill of any of the four colours above. */
  onSolid: '#FFFFFF',
  scrim: '#16191D99',
  wash: {
    secondary: '#ECEAE3',
    action: '#E4EBFD',
    done: '#E0F2E5',
    attention: '#FDEFD0',
    danger: '#FCE8E6',
  },
}
type Theme = typeof LIGHT

const DARK: Theme = {
  ground: '#101317',
  card: '#1B2027',
  rule: '#2B323C',
  outline: '#737D8A',
  text: '#F1F3F5',
  secondary: '#A7B0BC',
  action: '#8FB4FF',
  done: '#6FD99A',
  attention: '#F5C05A',
  danger: '#FF9A92',
  onSolid: '#101317',
  scrim: '#000000B3',
  wash: {
    secondary: '#272E38',
    action: '#1C2B4A',
    done: '#16321F',
    attention: '#3A2C10',
    danger: '#3D1D1B',
  },
}

export type Tone = keyof Theme['wash']
export type Ink = Tone | 'text' | 'onSolid'

// Chromium sends no event for a change of scheme that was read before the next frame, as a render
// with `useColorScheme` would do. So it is read once, and then follows the events.
const useScheme = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }))
Appearance.addChangeListener(({ colorScheme }) =>
  useScheme.setState({ isDark: colorScheme === 'dark' }),
)

export function useIsDark(): boolean {
  return useScheme().isDark
}

export function useTheme(): Theme {
  return useIsDark() ? DARK : LIGHT
}

export const MARGIN = 16
export const TARGET = 48
export const TAB_BAR_HEIGHT = 62
export const RADIUS = 14
export const COLUMN_WIDTH = 640

/**
 * On the web, sizes follow the browser's font setting as they follow the system's on a phone.
 * As there, a heading grows by no more than body text does, or it would fill the screen.
 */
function scalable(points: number, bodyPoints: number): number {
  const growing = Math.min(points, bodyPoints)
  const size = `calc(${growing / 16}rem + ${points - growing}px)`
  return Platform.OS === 'web' ? (size as unknown as number) : points
}

const font = (
  size: number,
  height: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
): TextStyle => ({
  fontSize: scalable(size, 17),
  lineHeight: scalable(height, 23),
  fontWeight,
  letterSpacing,
  fontVariant: ['tabular-nums'],
})

export const TYPE = {
  display: font(32, 37, '800', -0.7),
  address: font(24, 30, '500', -0.2),
  title: font(22, 27, '700', -0.3),
  strong: font(17, 23, '600'),
  body: font(17, 23, '400'),
  detail: font(15, 20, '400'),
  label: font(15, 20, '600'),
  caption: font(13, 17, '600'),
  /** For the tab bar and badges, which have no room to grow. Each has a spoken label too. */
  fixed: { ...font(13, 17, '600'), fontSize: 13, lineHeight: 17 },
}
