import {
  type AgendaItem,
  guestName,
  hashLinkToken,
  idsOf,
  linkUrl,
  type RideLink,
  tripName,
  wordsFor,
} from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { useServerInfo } from '@/data/queries'
import { randomId } from '@/platform/random-id'
import { Button } from '@/ui/button'
import { useZodForm } from '@/ui/form'
import { shortDay } from '@/ui/format'
import { Card } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Detail, Text } from '@/ui/text'
import { TextField } from '@/ui/text-field'
import { ShareButtons } from '../shell/share-buttons'

export const LINK_COMMANDS = { driver: 'sendDriverLink', follow: 'sendFollowLink' } as const

export interface LinkRequest {
  kind: RideLink['kind']
  familyId: string
}

interface Props extends LinkRequest {
  item: AgendaItem
  onClose(): void
}

export function SendLinkSheet({ item, kind, familyId, onClose }: Props): ReactElement {
  const { group, occurrence, ride } = item
  const words = wordsFor(group)
  // The token never leaves this device but in the link. The server gets its hash.
  const [token] = useState(randomId)
  const [madeFor, setMadeFor] = useState<string>()
  const url = linkUrl(useServerInfo()?.publicUrl ?? client.host.serverUrl, token)
  const form = useZodForm(z.object({ guestName }), { guestName: '' }, (values) => {
    const input = {
      ...idsOf(occurrence, ride),
      ...values,
      familyId,
      tokenHash: hashLinkToken(token),
    }
    return orFault(client.send(LINK_COMMANDS[kind], input), () => setMadeFor(values.guestName))
  })

  if (madeFor) {
    const trip = `${tripName(occurrence)} on ${shortDay(occurrence.date)}`
    const message = `Your link to ${kind === 'driver' ? words.drive : 'follow'} ${trip}: ${url}`
    return (
      <Sheet title={`Send it to ${madeFor}`} onClose={onClose}>
        <Card>
          <Text selectable testID="link">
            {url}
          </Text>
          <Detail>{`It is shown only now. Anyone who has it can use it, until the ${words.ride} is over or you revoke it.`}</Detail>
        </Card>
        <ShareButtons label="Share link" message={message} link={url} />
      </Sheet>
    )
  }
  return (
    <Sheet title={kind === 'driver' ? `${words.Driver} link` : 'Follow link'} onClose={onClose}>
      <Text ink="secondary">
        {kind === 'driver'
          ? `They become the ${words.driver}, and see every stop and the children's notes. It counts for your family, and the others see their name.`
          : `They see your own children, when they will arrive, and where the ${words.car} is. They see no other child.`}
      </Text>
      <TextField
        label="Their name"
        autoFocus
        autoCapitalize="words"
        {...form.bind('guestName')}
        onSubmitEditing={form.submit}
      />
      {form.fault ? <Notice tone="danger" title={form.fault} /> : null}
      <Button icon="link" label="Make the link" onPress={form.submit} />
    </Sheet>
  )
}
