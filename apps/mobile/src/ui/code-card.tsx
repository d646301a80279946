import { lazy, type ReactElement, Suspense } from 'react'
import { View } from 'react-native'
import { Card } from './list'
import { Detail, Text } from './text'

const QRCode = lazy(() => import('react-native-qrcode-svg'))
const QR_SIZE = 184

export function QrCode({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        width: QR_SIZE,
        height: QR_SIZE,
        borderRadius: 12,
        overflow: 'hidden',
      }}
    >
      <Suspense>
        <QRCode value={value} size={QR_SIZE} quietZone={16} />
      </Suspense>
    </View>
  )
}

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
      <QrCode label="The invite link as a QR code" value={link} />
      <Detail centred>{note}</Detail>
    </Card>
  )
}
