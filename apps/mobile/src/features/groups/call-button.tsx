import { adultName, type GroupState, type Viewer } from '@carpool/domain'
import type { ReactElement } from 'react'
import { useView } from '@/data/queries'
import { dial } from '@/platform/other-apps'
import { Button, IconButton } from '@/ui/button'
import { toast } from '@/ui/toast'

interface Props {
  group: GroupState
  viewer: Viewer
  userId: string
  /** With words, and offered even if there turns out to be no number. */
  prominent?: boolean
  quiet?: boolean
}

export function CallButton({
  group,
  viewer,
  userId,
  prominent,
  quiet,
}: Props): ReactElement | null {
  const phones = useView(
    'groupPhones',
    { groupId: group.id },
    { enabled: viewer.welcomedFamilyIds.length > 0 },
  )
  const phone = phones.data?.[userId]
  const name = adultName(group, userId)
  if (userId === viewer.userId) return null
  if (!prominent)
    return phone ? (
      <IconButton label={`Call ${name}`} icon="phone" onPress={() => dial(phone)} />
    ) : null
  const explain = (): void =>
    toast(
      phones.data
        ? `${name} has not given a phone number. Try the chat.`
        : "Phone numbers aren't available just now.",
    )
  return (
    <Button
      grow={!quiet}
      kind={quiet ? 'quiet' : 'primary'}
      icon="phone"
      label={`Call ${name}`}
      onPress={() => (phone ? dial(phone) : explain())}
    />
  )
}
