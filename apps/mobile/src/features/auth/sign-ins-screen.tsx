import { SIGN_INS, type SignIn } from '@carpool/contract/sign-ins'
import { DAY_MS, dayAt } from '@carpool/domain'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { unwrap } from '@/data/queries'
import { Button } from '@/ui/button'
import { useZodForm } from '@/ui/form'
import { dayWithYear, deviceLocale, duration } from '@/ui/format'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Sheet } from '@/ui/sheet'
import { Awaited } from '@/ui/states'
import { Text } from '@/ui/text'
import { PasswordField } from '@/ui/text-field'
import { toast } from '@/ui/toast'

type Ending = SignIn | 'others'

function detailOf({ isThisOne, startedAt, seenAt }: SignIn): string {
  const since = `Since ${dayWithYear(dayAt(startedAt, deviceLocale().zone))}`
  const idleMs = client.now() - seenAt
  if (isThisOne) return since
  return `${since}\n${idleMs < 2 * DAY_MS ? 'Used recently' : `Last used about ${duration(idleMs)} ago`}`
}

function EndSheet({ ending, onClose }: { ending: Ending; onClose(): unknown }): ReactElement {
  const which = ending === 'others' ? ending : ending.id
  const form = useZodForm(SIGN_INS.end.input, { which, password: '' }, (values) =>
    orFault(client.callAndRenew(SIGN_INS.end, values), () => {
      toast('Signed out.')
      return onClose()
    }),
  )
  return (
    <Sheet
      title={`Sign out ${ending === 'others' ? 'all other devices' : 'that device'}?`}
      onClose={onClose}
    >
      <Text ink="secondary">
        {ending === 'others' ? 'They' : ending.device} will stop showing your rides and getting your
        alerts.
      </Text>
      <PasswordField label="Password" {...form.bind('password')} onSubmitEditing={form.submit} />
      {form.fault ? <Notice tone="danger" title={form.fault} /> : null}
      <Button kind="danger" label="Sign out" onPress={form.submit} />
    </Sheet>
  )
}

export function SignInsScreen(): ReactElement {
  const [ending, setEnding] = useState<Ending>()
  const signIns = useQuery({
    queryKey: ['sign-ins'],
    queryFn: () => unwrap(client.call(SIGN_INS.list, undefined)),
  })
  const thisOne = signIns.data?.find(({ isThisOne }) => isThisOne)
  const others = signIns.data?.filter(({ isThisOne }) => !isThisOne) ?? []

  function close(): void {
    setEnding(undefined)
    void signIns.refetch()
  }

  return (
    <Screen title="Signed-in devices" back="/settings">
      <Awaited query={signIns} />
      {thisOne && (
        <Section
          title="This device"
          note={others.length === 0 ? "You aren't signed in anywhere else." : undefined}
        >
          <List>
            <ListRow title={thisOne.device} detail={detailOf(thisOne)} />
          </List>
        </Section>
      )}
      {others.length > 0 && (
        <>
          <Section
            title="Other devices"
            note="If one isn't yours, change your password, and replace your calendar link if you have one."
          >
            <List>
              {others.map((signIn) => (
                <ListRow
                  key={signIn.id}
                  title={signIn.device}
                  detail={detailOf(signIn)}
                  trailing={
                    <Button
                      kind="quiet"
                      label="Sign out"
                      spoken={`Sign out ${signIn.device}`}
                      onPress={() => setEnding(signIn)}
                    />
                  }
                />
              ))}
            </List>
          </Section>
          <Button
            kind="danger"
            icon="signOut"
            label="Sign out all other devices"
            onPress={() => setEnding('others')}
          />
        </>
      )}
      {ending && <EndSheet ending={ending} onClose={close} />}
    </Screen>
  )
}
