import { adultName, adultsOf, type GroupState, type Viewer, type ViewOutput } from '@carpool/domain'
import type { ReactElement } from 'react'
import { useView } from '@/data/queries'
import { dial } from '@/platform/other-apps'
import { Button, IconButton } from '@/ui/button'
import { offer } from '@/ui/dialogs'
import { toast } from '@/ui/toast'

interface Props {
  group: GroupState
  viewer: Viewer
  userId: string
  /** With words, and offered even if there turns out to be no number. */
  prominent?: boolean
  quiet?: boolean
}

export function usePhones(
  group: GroupState,
  viewer: Viewer,
): ViewOutput<'groupPhones'> | undefined {
  const enabled = viewer.welcomedFamilyIds.length > 0
  return useView('groupPhones', { groupId: group.id }, { enabled }).data
}

export function CallButton({
  group,
  viewer,
  userId,
  prominent,
  quiet,
}: Props): ReactElement | null {
  const phones = usePhones(group, viewer)
  const phone = phones?.[userId]
  const name = adultName(group, userId)
  if (userId === viewer.userId) return null
  if (!prominent)
    return phone ? (
      <IconButton label={`Call ${name}`} icon="phone" onPress={() => dial(phone)} />
    ) : null
  const explain = (): void =>
    toast(
      phones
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

/** A menu of these families' numbers. With no label, it is an icon, for a driver at their door. */
export function CallFamilies({
  group,
  viewer,
  familyIds,
  phones,
  label,
}: Pick<Props, 'group' | 'viewer'> & {
  familyIds: string[]
  phones: ViewOutput<'groupPhones'> | undefined
  label?: string
}): ReactElement | null {
  const userIds = new Set(adultsOf(group, familyIds).map(({ userId }) => userId))
  const calls = [...userIds].flatMap((userId) => {
    const phone = userId !== viewer.userId && phones?.[userId]
    return phone
      ? [
          {
            label: adultName(group, userId),
            detail: phone,
            icon: 'phone' as const,
            value: () => dial(phone),
          },
        ]
      : []
  })
  if (calls.length === 0) return null
  const open = (): Promise<void> => offer('Call', calls)
  return label ? (
    <Button kind="quiet" icon="phone" label={label} onPress={open} />
  ) : (
    <IconButton label="Call their family" icon="phone" onPress={open} />
  )
}
