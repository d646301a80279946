import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './button'
import { Row, Stack } from './layout'
import { COLUMN } from './screen'
import { OnSolid, Text } from './text'
import { COLUMN_WIDTH, MARGIN, useTheme } from './theme'

interface Props {
  title: string
  /** Keeps its height as its contents change, as under a search box. */
  tall?: boolean
  onClose(): void
  children: ReactNode
}

/** Rises from the bottom on a phone, and is a dialog on a wide screen. It shows while it is mounted. */
export function Sheet({ title, tall, onClose, children }: Props): ReactElement {
  const { scrim, ground } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const wide = useWindowDimensions().width > COLUMN_WIDTH
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          backgroundColor: scrim,
          justifyContent: wide ? 'center' : 'flex-end',
          paddingTop: top + 24,
        }}
      >
        {/* Not a Pressable, which the web's focus trap would stop at. */}
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Or else the browser's click would land on what the sheet covered.
            event.preventDefault()
            onClose()
          }}
        />
        <View
          style={[
            COLUMN,
            {
              backgroundColor: ground,
              flexShrink: 1,
              borderTopLeftRadius: 22,
              borderTopRightRadius: 22,
            },
            tall && { flexGrow: 1, maxHeight: 820 },
            wide && { borderRadius: 22, maxWidth: 520 },
          ]}
        >
          <OnSolid value={false}>
            <Row style={{ paddingLeft: MARGIN, paddingRight: 4, paddingTop: 8 }}>
              <Text variant="title" heading={2} style={{ flex: 1 }}>
                {title}
              </Text>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled">
              <Stack style={{ padding: MARGIN, paddingTop: 8, paddingBottom: MARGIN + bottom }}>
                {children}
              </Stack>
            </ScrollView>
          </OnSolid>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
