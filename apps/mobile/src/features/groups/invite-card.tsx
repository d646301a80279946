import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useServerInfo } from '@/data/queries'
import { copyText, shareText } from '@/platform/sharing'
import { Button } from '@/ui/button'
import { CodeCard } from '@/ui/code-card'
import { Row } from '@/ui/layout'
import { toast } from '@/ui/toast'

export function InviteCard({
  code,
  to,
  note,
}: {
  code: string
  to: string
  note: string
}): ReactElement {
  const link = `${useServerInfo()?.publicUrl ?? client.host.serverUrl}/join/${code}`

  async function share(): Promise<void> {
    const how = await shareText(
      `Join ${to} on Carpool Organizer: ${link}\nOr enter the code ${code} in the app.`,
    )
    if (how === 'copied') toast('Invite copied. Paste it into a message.')
  }

  return (
    <>
      <CodeCard code={code} link={link} note={note} />
      <Row wrap>
        <Button grow icon="share" label="Share invite" onPress={share} />
        <Button
          grow
          kind="secondary"
          icon="copy"
          label="Copy link"
          onPress={() => copyText(link).then(() => toast('Link copied.'))}
        />
      </Row>
    </>
  )
}
