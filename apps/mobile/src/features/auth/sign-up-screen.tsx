import { AUTH } from '@carpool/contract'
import { field } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { Button } from '@/ui/button'
import { useZodForm } from '@/ui/form'
import { deviceLocale } from '@/ui/format'
import { EmailField, PasswordField, TextField } from '@/ui/text-field'
import { useNextPath } from '../shell/next-path'
import { EntryScreen, EntrySubmit, enterWith } from './entry'

export function SignUpScreen(): ReactElement {
  const params = useNextPath()
  const locale = field.locale.safeParse(deviceLocale().locale).data
  const form = useZodForm(
    AUTH.signUp.input,
    { displayName: '', email: '', password: '', locale },
    (values) => enterWith(client.call(AUTH.signUp, values)),
  )
  const invited = params.next?.startsWith('/join')

  return (
    <EntryScreen
      title="Create an account"
      lead={
        invited
          ? "You've been invited. Make an account, and the invite will be waiting."
          : 'It takes a minute. Only the families in your groups will see your name.'
      }
    >
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.bind('displayName')}
      />
      <EmailField {...form.bind('email')} />
      <PasswordField
        label="Password"
        hint="8 characters or more."
        isNew
        {...form.bind('password')}
        onSubmitEditing={form.submit}
      />
      <EntrySubmit form={form} label="Create account" />
      <Button
        kind="quiet"
        label="I already have an account"
        onPress={() => router.replace({ pathname: '/sign-in', params })}
      />
    </EntryScreen>
  )
}
