import { useIsFocused } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { create } from 'zustand'
import { Button, IconButton } from './button'
import { useIsCramped } from './cramped'
import { Row, Stack } from './layout'
import { COLUMN } from './screen'
import { OnSolid, Text } from './text'
import { MARGIN, RADIUS, useTheme } from './theme'

const SHOWN_MS = 6000

interface Toast {
  message: string
  detail?: string
  failed?: boolean
  action?: { label: string; run(): unknown }
}

const useToast = create<{ shown?: Toast; lift?: number }>(() => ({}))
const hide = (): void => useToast.setState({ shown: undefined })

export function toast(message: string, more: Omit<Toast, 'message'> = {}): void {
  useToast.setState({ shown: { message, ...more } })
  AccessibilityInfo.announceForAccessibility([message, more.detail].join('\n').trim())
}

/** For words that stop being true. If they are still on show by then, they give way to `next`. */
export function toastUntil(over: Promise<void>, { message, ...more }: Toast, next?: Toast): void {
  toast(message, more)
  const { shown } = useToast.getState()
  void over.then(() => useToast.getState().shown === shown && useToast.setState({ shown: next }))
}

/** For a screen that leads with news. Toasts then sit this far above its bottom edge. */
export function ToastsBelow({ lift }: { lift: number }): null {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!isFocused) return undefined
    useToast.setState({ lift })
    return () => useToast.setState({ lift: undefined })
  }, [isFocused, lift])
  return null
}

/** Usually at the top, where it never covers the button that a thumb is about to press. */
export function Toasts(): ReactElement {
  const { shown, lift } = useToast()
  const theme = useTheme()
  const cramped = useIsCramped()
  const { top, bottom } = useSafeAreaInsets()
  useEffect(() => {
    const timer = shown && setTimeout(hide, shown.failed ? 2 * SHOWN_MS : SHOWN_MS)
    return () => clearTimeout(timer)
  }, [shown])

  return (
    <View
      role="status"
      style={[
        COLUMN,
        {
          position: 'absolute',
          paddingHorizontal: MARGIN,
          pointerEvents: 'box-none',
        },
        lift === undefined ? { top: top + 60 } : { bottom: bottom + lift },
      ]}
    >
      {shown && (
        <Row
          gap={0}
          wrap={cramped}
          style={{
            justifyContent: 'flex-end',
            backgroundColor: shown.failed ? theme.danger : theme.text,
            borderRadius: RADIUS,
            paddingLeft: MARGIN,
            boxShadow: '0 6px 24px #00000040',
          }}
        >
          <OnSolid value>
            <Stack
              gap={0}
              grow
              style={[
                { paddingVertical: 12 },
                cramped ? { minWidth: '95%', paddingRight: 8 } : { minWidth: 0 },
              ]}
            >
              <Text variant="label">{shown.message}</Text>
              {shown.detail ? (
                <Text variant="detail" numberOfLines={2}>
                  {shown.detail}
                </Text>
              ) : null}
            </Stack>
            {shown.action && (
              <Button
                kind="quiet"
                label={shown.action.label}
                onPress={() => {
                  hide()
                  shown.action?.run()
                }}
              />
            )}
            <IconButton label="Dismiss" icon="close" onPress={hide} />
          </OnSolid>
        </Row>
      )}
    </View>
  )
}
