import type { Failure, Result } from '@carpool/client'
import type { Session } from '@carpool/contract'
import { Redirect, router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { useClient } from '@/data/state'
import { Button } from '@/ui/button'
import type { Form } from '@/ui/form'
import { Stack } from '@/ui/layout'
import { Hero } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { RouteDrawing } from '@/ui/states'
import { Text } from '@/ui/text'
import { useNextPath } from '../shell/next-path'

const CANNOT_REACH = "Can't reach sign-in"

export async function enterWith(
  call: Promise<Result<Session>>,
  then?: () => void,
): Promise<Failure | undefined> {
  const failure = await orFault(call, (session) => client.enter(session).then(then))
  return failure?.kind === 'unreachable' ? { ...failure, message: CANNOT_REACH } : failure
}

export function EntrySubmit({
  form,
  label,
}: {
  form: Pick<Form<object>, 'submit' | 'fault'>
  label: string
}): ReactElement {
  const unreachable = form.fault === CANNOT_REACH
  return (
    <>
      {form.fault ? (
        <Notice
          tone="danger"
          title={form.fault}
          body={unreachable ? 'Check your connection.' : undefined}
        />
      ) : null}
      <Button label={unreachable ? 'Try again' : label} onPress={form.submit} />
    </>
  )
}

/** The frame of the screens that come before sign-in. */
export function EntryScreen({
  title,
  lead,
  children,
}: {
  title: string
  lead: string
  children: ReactNode
}): ReactElement {
  const { next = '/' } = useNextPath()
  if (useClient(({ phase }) => phase === 'signed_in')) return <Redirect href={next} />
  return (
    <Screen title={title} subtitle="Carpool Organizer">
      <Hero tone="action">
        <RouteDrawing icon="car" />
        <Text variant="strong" centred>
          {lead}
        </Text>
      </Hero>
      <Stack>
        {children}
        <Button
          kind="quiet"
          icon="shield"
          label="Privacy"
          onPress={() => router.push('/privacy')}
        />
      </Stack>
    </Screen>
  )
}
