import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useServerInfo } from '@/data/queries'
import { CodeCard } from '@/ui/code-card'
import { ShareButtons } from '../shell/share-buttons'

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
  const message = `Join ${to} on Carpool Organizer: ${link}\nOr enter the code ${code} in the app.`
  return (
    <>
      <CodeCard code={code} link={link} note={note} />
      <ShareButtons key={code} label="Share invite" message={message} link={link} />
    </>
  )
}
