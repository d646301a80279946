import { AUTH } from '@carpool/contract'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { useServerInfo } from '@/data/queries'
import { Button } from '@/ui/button'
import { useZodForm } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Text } from '@/ui/text'
import { EmailField, PasswordField } from '@/ui/text-field'
import { CodeField, useCodeRequest } from './code-field'
import { EntrySubmit, enterWith } from './entry'

export function ForgotPasswordScreen(): ReactElement {
  const [answer, setAnswer] = useState<{ canMail: boolean }>()
  const canMail = useServerInfo()?.canMail ?? answer?.canMail ?? true
  const form = useZodForm(AUTH.askForReset.input, { email: '' }, (values) =>
    orFault(client.call(AUTH.askForReset, values), setAnswer),
  )

  return (
    <Screen title="Reset your password" back="/sign-in">
      {!canMail ? (
        <Notice
          title="This server can't send e-mail"
          body="Ask whoever runs the server for a reset link. They can make one for your address."
        />
      ) : answer ? (
        <Notice
          tone="done"
          icon="done"
          title="Check your e-mail"
          body="If that address has an account, a link is on its way. It works for an hour."
        />
      ) : (
        <>
          <Text ink="secondary">We'll e-mail you a link to choose a new one.</Text>
          <EmailField {...form.bind('email')} onSubmitEditing={form.submit} />
          <EntrySubmit form={form} label="Send the link" />
        </>
      )}
    </Screen>
  )
}

export function ResetPasswordScreen(): ReactElement {
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>()
  const code = useCodeRequest()
  const form = useZodForm(
    AUTH.resetPassword.input.omit({ token: true }),
    { password: '', code: '' },
    (values) =>
      code.heed(
        enterWith(client.call(AUTH.resetPassword, { token, ...values }), () => router.replace('/')),
      ),
  )
  return (
    <Screen title="Choose a new password" back="/sign-in">
      <PasswordField
        label="New password"
        hint="8 characters or more. Your other devices will be signed out."
        isNew
        {...form.bind('password')}
        onSubmitEditing={form.submit}
      />
      {code.isAsked && <CodeField autoFocus {...form.bind('code')} onSubmitEditing={form.submit} />}
      <EntrySubmit form={form} label="Save and sign in" />
      <Button
        kind="quiet"
        label="Ask for a new link"
        onPress={() => router.replace('/forgot-password')}
      />
    </Screen>
  )
}
