import { type Href, router } from 'expo-router'
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react'
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './button'
import { useIsCramped } from './cramped'
import { Row, Stack } from './layout'
import { MarkedFields, ScreenFields } from './marked-fields'
import { Detail, Text } from './text'
import { COLUMN_WIDTH, MARGIN, TARGET, useTheme } from './theme'

/** Something that every screen shows under its title, such as word that the app is offline. */
export const ScreenBanner = createContext<ReactNode>(null)

export const COLUMN: ViewStyle = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }

/** Goes back or, after a link straight to this screen, to the one that would have led here. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back()
  else router.replace(otherwise)
}

interface Props {
  title: string
  subtitle?: string
  /** Where Back leads if there is no history. A screen without it is a tab, with a large title. */
  back?: Href | (() => void)
  actions?: ReactNode
  /** Stays in view under the title. */
  top?: ReactNode
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode
  /** For a body that scrolls by itself. */
  fixed?: boolean
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  top,
  footer,
  fixed,
  children,
}: Props): ReactElement {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const cramped = useIsCramped()
  const [marked] = useState(() => new MarkedFields())
  const hasSubtitle = Boolean(subtitle) && subtitle !== title

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{
        flex: 1,
        backgroundColor: theme.ground,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Row
        gap={0}
        style={[
          COLUMN,
          {
            minHeight: TARGET + 8,
            paddingLeft: back ? 4 : MARGIN,
            paddingRight: 4,
            paddingTop: back ? 8 : 16,
          },
        ]}
      >
        {back && (
          <IconButton
            label="Back"
            icon="back"
            onPress={() => (typeof back === 'function' ? back() : goBack(back))}
          />
        )}
        <Stack gap={0} grow style={{ paddingRight: 12 }}>
          <Text
            variant={cramped ? 'label' : back ? 'title' : 'display'}
            heading={1}
            numberOfLines={2}
          >
            {title}
          </Text>
          {hasSubtitle && !cramped && <Detail numberOfLines={2}>{subtitle}</Detail>}
        </Stack>
        {actions}
      </Row>
      <View style={[COLUMN, { paddingHorizontal: MARGIN }]}>
        {useContext(ScreenBanner)}
        {top}
      </View>
      {fixed ? (
        <View style={{ flex: 1 }}>{children}</View>
      ) : (
        <ScrollView ref={marked.scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
          <Stack
            ref={marked.content}
            gap={20}
            style={[
              COLUMN,
              { padding: MARGIN, paddingBottom: 32 + (footer || !back ? 0 : insets.bottom) },
            ]}
          >
            {hasSubtitle && cramped && <Detail>{subtitle}</Detail>}
            <ScreenFields value={marked}>{children}</ScreenFields>
          </Stack>
        </ScrollView>
      )}
      {footer && (
        <Footer>
          <ScreenFields value={marked}>{footer}</ScreenFields>
        </Footer>
      )}
    </KeyboardAvoidingView>
  )
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={{ borderTopWidth: 1, borderColor: theme.rule, backgroundColor: theme.ground }}>
      <Stack
        gap={8}
        style={[
          COLUMN,
          { paddingHorizontal: MARGIN, paddingTop: 12, paddingBottom: Math.max(12, bottom) },
        ]}
      >
        {children}
      </Stack>
    </View>
  )
}
