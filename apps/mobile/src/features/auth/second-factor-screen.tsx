import { SECOND_FACTOR } from '@carpool/contract/second-factor'
import { counted } from '@carpool/domain'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { orFault, shown } from '@/data/commands'
import { unwrap } from '@/data/queries'
import { Button } from '@/ui/button'
import { Submit, useZodForm } from '@/ui/form'
import { Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { goBack, Screen } from '@/ui/screen'
import { Awaited, Empty } from '@/ui/states'
import { PasswordField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { CodeField } from './code-field'
import { AddKey, type PendingKey, SaveRecoveryCodes } from './second-factor-steps'

const TITLE = 'Two-step sign-in'
const FEW_RECOVERY_CODES = 2

function TurnOff({ recoveryCodesLeft }: { recoveryCodesLeft: number }): ReactElement {
  const form = useZodForm(SECOND_FACTOR.turnOff.input, { password: '', code: '' }, (values) =>
    orFault(client.callAndRenew(SECOND_FACTOR.turnOff, values), () => {
      toast('Two-step sign-in is off. Your other devices are signed out.')
      goBack('/settings')
    }),
  )
  return (
    <Screen title={TITLE} back="/settings" footer={<Submit danger form={form} label="Turn off" />}>
      <Notice
        {...(recoveryCodesLeft > FEW_RECOVERY_CODES && { tone: 'done', icon: 'done' })}
        title={`On, with ${counted(recoveryCodesLeft, 'recovery code')} left`}
        body="For new recovery codes, or to move to another app, turn it off and set it up again."
      />
      <Section title="To turn it off">
        <PasswordField label="Password" {...form.bind('password')} />
        <CodeField {...form.bind('code')} onSubmitEditing={form.submit} />
      </Section>
    </Screen>
  )
}

export function SecondFactorScreen(): ReactElement {
  const [pending, setPending] = useState<PendingKey>()
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>()
  const factor = useQuery({
    queryKey: ['second-factor'],
    queryFn: () => unwrap(client.call(SECOND_FACTOR.show, undefined)),
    gcTime: 0,
  })

  if (recoveryCodes) return <SaveRecoveryCodes codes={recoveryCodes} />
  if (pending) return <AddKey pending={pending} onDone={setRecoveryCodes} />
  if (factor.data?.isOn) return <TurnOff recoveryCodesLeft={factor.data.recoveryCodesLeft} />
  return (
    <Screen title={TITLE} back="/settings">
      {factor.data ? (
        <Empty
          icon="shield"
          title="Add a second lock"
          body="Signing in will take a code from an authenticator app as well as your password, so a stolen password can't show anyone where your children are."
        >
          <Button
            label="Set it up"
            onPress={async () => setPending(shown(await client.call(SECOND_FACTOR.begin, {})))}
          />
        </Empty>
      ) : (
        <Awaited query={factor} />
      )}
    </Screen>
  )
}
