import { AUTH } from '@carpool/contract'
import { field, phone } from '@carpool/domain'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { useUser } from '@/data/state'
import { Submit, useZodForm } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { goBack, Screen } from '@/ui/screen'
import { PasswordField, TextField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { CodeField, useCodeRequest } from '../auth/code-field'

export function ProfileScreen(): ReactElement {
  const { info } = useUser()
  const form = useZodForm(
    z.object({ displayName: field.displayName, phone }),
    { displayName: info.displayName, phone: info.phone ?? '' },
    (_, changes) => orFault(client.send('editProfile', changes), () => goBack('/settings')),
  )
  return (
    <Screen title="Your details" back="/settings" footer={<Submit form={form} label="Save" />}>
      <TextField label="Your name" autoComplete="name" {...form.bind('displayName')} />
      <TextField
        label="Phone number"
        hint="So that the welcomed families in your groups can ring you."
        inputMode="tel"
        autoComplete="tel"
        {...form.bind('phone')}
      />
    </Screen>
  )
}

export function PasswordScreen(): ReactElement {
  const code = useCodeRequest()
  const form = useZodForm(
    AUTH.changePassword.input,
    { password: '', newPassword: '', code: '' },
    (values) =>
      code.heed(
        orFault(client.callAndRenew(AUTH.changePassword, values), () => {
          toast('Password changed. Your other devices are signed out.')
          goBack('/settings')
        }),
      ),
  )
  return (
    <Screen
      title="Change password"
      back="/settings"
      footer={<Submit form={form} label="Change password" />}
    >
      <PasswordField label="Current password" {...form.bind('password')} />
      <PasswordField
        label="New password"
        hint="8 characters or more."
        isNew
        {...form.bind('newPassword')}
      />
      {code.isAsked && <CodeField autoFocus {...form.bind('code')} onSubmitEditing={form.submit} />}
    </Screen>
  )
}

export function DeleteAccountScreen(): ReactElement {
  const code = useCodeRequest()
  const form = useZodForm(AUTH.deleteAccount.input, { password: '', code: '' }, (values) =>
    code.heed(orFault(client.call(AUTH.deleteAccount, values), () => client.signOut())),
  )
  return (
    <Screen
      title="Delete account"
      back="/settings"
      footer={<Submit danger form={form} label="Delete my account for good" />}
    >
      <Notice
        title="This cannot be undone"
        body="Your account and messages go, and you leave every group. If you are a family's admin or a group's organiser, hand that over first. With nobody to hand it to, that family or group is deleted too."
      />
      <PasswordField label="Password" {...form.bind('password')} />
      {code.isAsked && <CodeField autoFocus {...form.bind('code')} onSubmitEditing={form.submit} />}
    </Screen>
  )
}
