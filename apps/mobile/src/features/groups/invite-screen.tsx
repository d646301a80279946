import { dayAt } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { act } from '@/data/commands'
import { useView } from '@/data/queries'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialogs'
import { shortDay } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaited } from '@/ui/states'
import { inGroup } from '../shell/subjects'
import { InviteCard } from './invite-card'

export const InviteScreen = inGroup(function Invite({ group }): ReactElement {
  const ids = { groupId: group.id }
  const path = `/groups/${group.id}`
  const query = useView('groupInvite', ids)
  const invite = query.data
  const isNew = Object.keys(group.occurrences).length === 0

  async function renew(): Promise<void> {
    const body = 'The invites that you have already sent will stop working.'
    if (
      invite !== null &&
      !(await confirm({ title: 'Replace this code?', body, yes: 'Replace it' }))
    )
      return
    if (await act('renewInvite', ids)) await query.refetch()
  }

  return (
    <Screen
      title="Invite families"
      subtitle={group.info.name}
      back={path}
      footer={
        isNew && (
          <Button
            kind="secondary"
            icon="add"
            label="Add the first trip"
            onPress={() => router.replace(`${path}/add-trip`)}
          />
        )
      }
    >
      <Awaited query={query} />
      {invite === null && (
        <Notice title="The last code has expired" body="Make a new one to invite more families." />
      )}
      {invite && (
        <InviteCard
          code={invite.code}
          to={group.info.name}
          note={`It works until ${shortDay(dayAt(invite.expiresAt, group.info.zone))}. New families see no addresses until you welcome them.`}
        />
      )}
      {invite !== undefined && (
        <Button
          kind={invite ? 'quiet' : 'primary'}
          icon="repeat"
          label="Make a new code"
          onPress={renew}
        />
      )}
    </Screen>
  )
})
