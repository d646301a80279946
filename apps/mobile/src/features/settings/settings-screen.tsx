import { counted, listed } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useFamilies, useUser } from '@/data/state'
import { Avatar } from '@/ui/avatar'
import { confirm, offer } from '@/ui/dialogs'
import type { IconName } from '@/ui/icon'
import { List, ListRow, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'

async function signOut(): Promise<void> {
  const unsent = client.store.getState().outbox.filter(({ failure }) => !failure).length
  const body = `${counted(unsent, 'change')} not sent yet would be lost.`
  if (
    unsent === 0 ||
    (await confirm({ title: 'Sign out now?', body, yes: 'Sign out', danger: true }))
  )
    await client.signOut()
}

const addFamily = (): Promise<void> =>
  offer(
    'Add another family',
    [
      { label: 'Join one with a code', icon: 'key', value: () => router.push('/join') },
      { label: 'Set one up', icon: 'add', value: () => router.push('/setup') },
    ],
    'For a nanny or a step-parent, who belongs to more than one.',
  )

const link = (icon: IconName, title: string, path: string): ReactElement => (
  <ListRow icon={icon} title={title} onPress={() => router.push(path)} />
)

export function SettingsScreen(): ReactElement {
  const { displayName, email, phone } = useUser().info
  const families = useFamilies()
  return (
    <Screen title="Settings">
      <List>
        <ListRow
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          detail={`${email}\n${phone ?? 'Add a phone number'}`}
          onPress={() => router.push('/settings/profile')}
        />
      </List>
      <Section title={families.length > 1 ? 'Families' : 'Family'}>
        <List>
          {families.map(({ id, info, children }) => (
            <ListRow
              key={id}
              icon="home"
              title={`${info.name} family`}
              detail={
                listed(Object.values(children).map(({ firstName }) => firstName)) || 'No children'
              }
              onPress={() => router.push(`/families/${id}`)}
            />
          ))}
          <ListRow icon="add" title="Add another family" onPress={addFamily} />
        </List>
      </Section>
      <Section title="Rides">
        <List>
          {link('dayOff', "When I can't drive", '/settings/availability')}
          {link('bell', 'Alerts', '/settings/alerts')}
          {link('calendar', 'Calendar', '/settings/calendar')}
        </List>
      </Section>
      <Section title="Account">
        <List>
          {link('key', 'Change password', '/settings/password')}
          {link('shield', 'Two-step sign-in', '/settings/two-step')}
          {link('person', 'Signed-in devices', '/settings/devices')}
          {link('show', 'Privacy', '/privacy')}
          <ListRow icon="signOut" tone="action" title="Sign out" onPress={signOut} />
          <ListRow
            icon="remove"
            tone="danger"
            title="Delete account"
            onPress={() => router.push('/settings/delete-account')}
          />
        </List>
      </Section>
    </Screen>
  )
}
