import { lazy, type ReactElement, Suspense } from 'react'
import { View } from 'react-native'
import { Card } from './list'
import { Detail, Text } from './text'

const QRCode = lazy(() => import('react-native-qrcode-svg'))
const QR_SIZE = 184

/** A short code to read out, and its link to scan. */
export function CodeCard({
  code,
  link,
  note,
}: {
  code: string
  link: string
  note: string
}): ReactElement {
  return (
    <Card>
      <Text selectable variant="display" centred testID="code" style={{ letterSpacing: 6 }}>
        {code}
      </Text>
      <View
        role="img"
        aria-label="The invite link as a QR code"
        style={{
          alignSelf: 'center',
          width: QR_SIZE,
          height: QR_SIZE,
          borderRadius: 12,
          overflow: 'hidden',
        }}
      >
        <Suspense>
          <QRCode value={link} size={QR_SIZE} quietZone={16} />
        </Suspense>
      </View>
      <Detail centred>{note}</Detail>
    </Card>
  )
}
