import { counted, inviteCode, type ViewOutput } from '@carpool/domain'
import { Redirect, router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { act, can, orFault } from '@/data/commands'
import { useView } from '@/data/queries'
import { useFamilies } from '@/data/state'
import { Button } from '@/ui/button'
import { Submit, useZodForm } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaited, Empty } from '@/ui/states'
import { TextField } from '@/ui/text-field'
import { AcceptChild } from '../homes/accept-child'
import { useFamilyChoice } from './family-choice'
import { TYPE_NAMES } from './group-words'

export function EnterCodeScreen(): ReactElement {
  const form = useZodForm(z.object({ code: inviteCode }), { code: '' }, async ({ code }) => {
    const failure = await orFault(client.view('previewCode', { code }), () =>
      router.replace(`/join/${code}`),
    )
    return failure?.kind === 'refused' ? { ...failure, field: 'code' } : failure
  })
  return (
    <Screen title="Join with code" back="/" footer={<Submit form={form} label="Continue" />}>
      <TextField
        label="Invite code"
        hint="Six characters, from whoever invited you."
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('code')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  )
}

function Invitation({
  code,
  preview: { group, familyName, kind },
}: {
  code: string
  preview: ViewOutput<'previewCode'>
}): ReactElement {
  const families = useFamilies()
  const { family = families[0], field } = useFamilyChoice(
    families.filter(({ id }) => can('joinGroup', { familyId: id })),
  )

  if (!group) {
    return (
      <Empty
        icon="home"
        title={`The ${familyName} family`}
        body={`They have invited you as a ${kind === 'carer' ? 'nanny or carer' : 'guardian'}. You can drive, track and chat for their children.`}
      >
        <Button
          label="Join family"
          onPress={async () => (await act('joinFamily', { code })) && router.dismissTo('/')}
        />
      </Empty>
    )
  }
  if (!family) return <Redirect href={{ pathname: '/setup', params: { next: `/join/${code}` } }} />
  const refusal = client.whyNot('joinGroup', { familyId: family.id })

  async function join(): Promise<void> {
    const joined = await act('joinGroup', { familyId: family?.id ?? '', code })
    if (joined) router.replace(`/groups/${joined.id}/who-rides`)
  }
  return (
    <Empty
      icon={group.type === 'walk' ? 'walk' : 'car'}
      title={group.name}
      body={`${TYPE_NAMES[group.type]} organised by the ${familyName} family.\n${counted(group.families, 'family', 'families')} so far.`}
    >
      {field}
      {refusal?.refused === 'forbidden' ? (
        <Notice title="Only a guardian can join a group" body="Pass this invite on to one." />
      ) : (
        <Button label="Join group" onPress={join} />
      )}
    </Empty>
  )
}

export function InvitationScreen(): ReactElement {
  const code = inviteCode.safeParse(useLocalSearchParams().code).data ?? ''
  const preview = useView('previewCode', { code })
  const { data } = preview
  return (
    <Screen title="You're invited" back="/">
      {data?.childName ? (
        <AcceptChild code={code} familyName={data.familyName} childName={data.childName} />
      ) : data ? (
        <Invitation code={code} preview={data} />
      ) : (
        <Awaited query={preview}>
          <Button kind="quiet" label="Enter a code" onPress={() => router.replace('/join')} />
        </Awaited>
      )}
    </Screen>
  )
}
