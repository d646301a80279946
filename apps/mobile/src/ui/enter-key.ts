import type { TextInputProps } from 'react-native'

/** On a phone's keyboard, Enter makes a new line. */
export const onEnter = (_submit: () => void): TextInputProps['onKeyPress'] => undefined
