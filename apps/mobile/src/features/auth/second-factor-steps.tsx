import { SECOND_FACTOR } from '@carpool/contract/second-factor'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { openAuthenticator } from '@/platform/other-apps'
import { saveFile } from '@/platform/sharing'
import { Button } from '@/ui/button'
import { QrCode } from '@/ui/code-card'
import { Submit, useZodForm } from '@/ui/form'
import { Row } from '@/ui/layout'
import { Card, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { goBack, Screen } from '@/ui/screen'
import { Text } from '@/ui/text'
import { PasswordField, TextField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { CopyButton } from '../shell/share-buttons'

export interface PendingKey {
  key: string
  link: string
}

export function AddKey({
  pending: { key, link },
  onDone,
}: {
  pending: PendingKey
  onDone(recoveryCodes: string[]): void
}): ReactElement {
  const form = useZodForm(SECOND_FACTOR.turnOn.input, { code: '', password: '' }, (values) =>
    orFault(client.callAndRenew(SECOND_FACTOR.turnOn, values), ({ recoveryCodes }) =>
      onDone(recoveryCodes),
    ),
  )
  const openApp = (): Promise<void> =>
    openAuthenticator(link).catch(() =>
      toast('No authenticator app opened. Copy the key into one.', { failed: true }),
    )
  return (
    <Screen
      title="Two-step sign-in"
      back="/settings"
      footer={<Submit form={form} label="Turn on" />}
    >
      <Section title="1. Add this key to an authenticator app">
        <Card>
          <QrCode label="The key as a QR code" value={link} />
          <Text selectable variant="label" centred testID="key">
            {key.replace(/.{4}(?!$)/g, '$& ')}
          </Text>
          <Row wrap>
            <Button grow kind="secondary" icon="link" label="Open app" onPress={openApp} />
            <CopyButton label="Copy key" text={key} />
          </Row>
        </Card>
      </Section>
      <Section title="2. Check that it works" note="Your other devices will be signed out.">
        <TextField
          label="Code"
          hint="The six digits that the app now shows."
          inputMode="numeric"
          autoComplete="one-time-code"
          {...form.bind('code')}
        />
        <PasswordField label="Password" {...form.bind('password')} onSubmitEditing={form.submit} />
      </Section>
    </Screen>
  )
}

export function SaveRecoveryCodes({ codes }: { codes: string[] }): ReactElement {
  const text = `Carpool Organizer recovery codes. Each works once.\n\n${codes.join('\n')}\n`
  return (
    <Screen
      title="Recovery codes"
      back="/settings"
      footer={<Button label="I've kept them safe" onPress={() => goBack('/settings')} />}
    >
      <Notice
        tone="done"
        icon="done"
        title="Two-step sign-in is on"
        body="If you lose your phone, each of these lets you in once. Keep them somewhere else. They won't be shown again."
      />
      <Card>
        {codes.map((code) => (
          <Text key={code} selectable centred variant="label" testID="recovery-code">
            {code}
          </Text>
        ))}
      </Card>
      <Row wrap>
        <CopyButton label="Copy" text={text} />
        <Button
          grow
          kind="secondary"
          icon="download"
          label="Save as a file"
          onPress={() => saveFile('carpool-recovery-codes.txt', text, 'text/plain')}
        />
      </Row>
    </Screen>
  )
}
