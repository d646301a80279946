import { StyleSheet, type TextStyle } from 'react-native'

/** For a style with a few values. On the web one from a sheet is a class, and costs far less to draw. */
export function keyedStyle<Key, Style extends TextStyle>(
  make: (key: Key) => Style,
): (key: Key) => Style {
  const made = new Map<Key, Style>()
  return (key) => {
    const style = made.get(key) ?? StyleSheet.create({ style: make(key) }).style
    made.set(key, style)
    return style
  }
}
