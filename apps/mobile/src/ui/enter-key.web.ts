import type { TextInputProps } from 'react-native'

/** At a computer, Enter submits a text of several lines, and Shift with it makes a new one. */
export function onEnter(submit: () => void): TextInputProps['onKeyPress'] {
  return (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent
    if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches)
      return
    event.preventDefault()
    submit()
  }
}
