import { type ReactElement, useState } from 'react'
import { copyText, shareText } from '@/platform/sharing'
import { Button } from '@/ui/button'
import { Row } from '@/ui/layout'
import { Notice } from '@/ui/notice'

// These answer in place, since a toast would lie under a sheet.

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const [copied, setCopied] = useState<string>()
  return (
    <Button
      grow
      kind="secondary"
      {...(copied === text ? { icon: 'check', label: 'Copied' } : { icon: 'copy', label })}
      onPress={() => copyText(text).then(() => setCopied(text))}
    />
  )
}

export function ShareButtons({
  label,
  message,
  link,
}: Record<'label' | 'message' | 'link', string>): ReactElement {
  const [how, setHow] = useState<'shared' | 'copied'>()
  return (
    <>
      {how === 'copied' && (
        <Notice tone="done" icon="check" title="Copied. Paste it into a message." />
      )}
      <Row wrap>
        <Button grow icon="share" label={label} onPress={() => shareText(message).then(setHow)} />
        <CopyButton label="Copy link" text={link} />
      </Row>
    </>
  )
}
