import { childDetails, familyDetails, LIMITS, type Place } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { useFamilies, useUser } from '@/data/state'
import { Avatar } from '@/ui/avatar'
import { Button, IconButton } from '@/ui/button'
import { offer } from '@/ui/dialogs'
import { Submit, useZodForm } from '@/ui/form'
import { Row, Stack } from '@/ui/layout'
import { Card, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { PlaceField } from '../places/place-field'
import { useNextPath } from '../shell/next-path'

// A row that was added and left blank is no child.
const childRow = z.object({
  key: z.number(),
  firstName: childDetails.shape.firstName.or(z.literal('')),
  notes: childDetails.shape.notes.unwrap(),
})
const schema = familyDetails.extend({ children: z.array(childRow) })

/** Settings is out of reach until there is a family. */
const accountMenu = (): Promise<void> =>
  offer('Your account', [
    { label: 'Sign out', icon: 'signOut', value: () => client.signOut() },
    {
      label: 'Delete my account',
      icon: 'remove',
      tone: 'danger',
      value: () => router.push('/settings/delete-account'),
    },
  ])

export function SetupScreen(): ReactElement {
  const { next = '/' } = useNextPath()
  const hasFamily = useFamilies().length > 0
  const [, ...surname] = useUser().info.displayName.split(' ')
  const initial = {
    name: surname.join(' '),
    home: undefined as unknown as Place,
    children: [{ key: 0, firstName: '', notes: '' }],
  }
  const form = useZodForm(schema, initial, ({ children, ...family }) =>
    orFault(
      client.send('createFamily', {
        ...family,
        children: children.filter(({ firstName }) => firstName),
      }),
      () => router.replace(next),
    ),
  )
  const { value: children, onChange: setChildren } = form.bind('children')

  return (
    <Screen
      title="Your family"
      subtitle="Who rides, and from where"
      back={hasFamily ? '/settings' : undefined}
      actions={!hasFamily && <IconButton label="Your account" icon="more" onPress={accountMenu} />}
      footer={<Submit form={form} label="Save family" />}
    >
      <TextField label="Family name" autoCapitalize="words" {...form.bind('name')} />
      <PlaceField
        label="Home"
        hint="Seen only by organisers and the families who share a ride with you."
        {...form.bind('home')}
      />
      <Section title="Children">
        {children.map(({ key, firstName }, index) => (
          <Card key={key}>
            <Row gap={12} style={{ alignItems: 'flex-end' }}>
              <Avatar name={firstName || '?'} size={48} />
              <Stack grow>
                <TextField
                  label={`Child ${index + 1}: first name`}
                  autoCapitalize="words"
                  {...form.bind(`children.${index}.firstName`)}
                />
              </Stack>
              {children.length > 1 && (
                <IconButton
                  label={`Remove child ${index + 1}`}
                  icon="close"
                  onPress={() => setChildren(children.filter((it) => it.key !== key))}
                />
              )}
            </Row>
            {firstName ? (
              <TextField
                label={`Notes for ${firstName}'s driver`}
                placeholder="Optional"
                {...form.bind(`children.${index}.notes`)}
              />
            ) : null}
          </Card>
        ))}
        {children.length < LIMITS.childrenPerFamily && (
          <Button
            kind="secondary"
            icon="add"
            label="Add another child"
            onPress={() =>
              setChildren([
                ...children,
                { key: (children.at(-1)?.key ?? 0) + 1, firstName: '', notes: '' },
              ])
            }
          />
        )}
      </Section>
      {!hasFamily && (
        <Button
          kind="quiet"
          label="I have a code to join a family"
          onPress={() => router.push('/join')}
        />
      )}
    </Screen>
  )
}
