import type { ReactElement } from 'react'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { Card } from './list'
import { Detail, Text } from './text'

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
        style={{ alignSelf: 'center', borderRadius: 12, overflow: 'hidden' }}
      >
        <QRCode value={link} size={184} quietZone={16} />
      </View>
      <Detail centred>{note}</Detail>
    </Card>
  )
}
