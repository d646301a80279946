import { HISTORY } from '@carpool/contract'
import { custodyOf, type FamilyMember, type FamilyRole, mayUnlink } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { act, can, shown } from '@/data/commands'
import { saveFile } from '@/platform/sharing'
import { Avatar } from '@/ui/avatar'
import { Button } from '@/ui/button'
import { choose, confirm, offer } from '@/ui/dialogs'
import { List, ListRow, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Sheet } from '@/ui/sheet'
import { InviteCard } from '../groups/invite-card'
import { twoHomesPath } from '../homes/custody-words'
import { type InFamily, inFamily } from '../shell/subjects'

const ROLE_NAMES: Record<FamilyRole, string> = {
  admin: 'Admin',
  guardian: 'Guardian',
  carer: 'Nanny or carer',
}

function adultMenu({ family, me }: InFamily, adult: FamilyMember): Parameters<typeof offer>[1] {
  const ids = { familyId: family.id, userId: adult.userId }
  const isMe = adult.id === me.id

  async function unlink(): Promise<void> {
    const title = isMe ? `Leave the ${family.info.name} family?` : `Unlink ${adult.name}?`
    const body = 'The rides, alerts and chat stop at once, and any drives to come are open again.'
    if (
      (await confirm({ title, body, yes: isMe ? 'Leave' : 'Unlink', danger: true })) &&
      (await act('unlinkAdult', ids)) &&
      isMe
    )
      router.dismissTo('/')
  }

  return [
    can('editFamily', ids) &&
      family.info.usualDriverId !== adult.userId && {
        label: 'Make the usual driver',
        detail: "Rotation gives them your family's turns when they are free",
        icon: 'car',
        value: () => act('editFamily', { familyId: family.id, usualDriverId: adult.userId }),
      },
    can('handOverFamily', ids) &&
      adult.role === 'guardian' && {
        label: 'Make the admin',
        detail: 'You become a guardian',
        icon: 'key',
        value: () => act('handOverFamily', ids),
      },
    mayUnlink(me, adult) && {
      label: isMe ? 'Leave this family' : 'Unlink',
      icon: 'absent',
      tone: 'danger',
      value: unlink,
    },
  ]
}

export const FamilyScreen = inFamily(function Family({ family, me }): ReactElement {
  const ids = { familyId: family.id }
  const path = `/families/${family.id}`
  const edits = can('editFamily', ids)
  const [code, setCode] = useState<string>()

  async function invite(): Promise<void> {
    const role = await choose<'guardian' | 'carer'>('Who are you inviting?', [
      {
        value: 'guardian',
        label: 'Another guardian',
        detail: 'Can do all that you can, but delete the family',
      },
      {
        value: 'carer',
        label: 'A nanny or carer',
        detail: 'Can drive, track and chat for your children',
      },
    ])
    if (role) setCode((await act('inviteAdult', { ...ids, role }))?.id)
  }

  async function download(): Promise<void> {
    const data = shown(await client.call(HISTORY.familyData, ids))
    if (data)
      await saveFile('carpool-family.json', JSON.stringify(data, null, 2), 'application/json')
  }

  async function deleteFamily(): Promise<void> {
    const body =
      'Its children come off every ride, and its adults lose its groups. A group with nobody else to organise it goes too. This cannot be undone.'
    if (
      (await confirm({
        title: `Delete the ${family.info.name} family?`,
        body,
        yes: 'Delete family',
        danger: true,
      })) &&
      (await act('deleteFamily', ids))
    )
      router.dismissTo('/')
  }

  return (
    <Screen title={`${family.info.name} family`} back="/settings">
      <List>
        <ListRow
          icon="home"
          title="Name and home"
          detail={family.info.home.label}
          onPress={edits ? () => router.push(`${path}/edit`) : undefined}
        />
      </List>
      <Section title="Children">
        <List>
          {Object.values(family.children).map(({ id, firstName, notes, pickup }) => (
            <ListRow
              key={id}
              leading={<Avatar name={firstName} />}
              title={firstName}
              detail={[
                custodyOf(family, id) && 'Two homes',
                notes,
                pickup && `Collected at ${pickup.label}`,
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={
                edits
                  ? () => router.push(`${path}/child?childId=${id}`)
                  : custodyOf(family, id) && (() => router.push(twoHomesPath(family.id, id)))
              }
            />
          ))}
          {can('addChild', ids) && (
            <ListRow
              icon="add"
              tone="action"
              title="Add a child"
              onPress={() => router.push(`${path}/child`)}
            />
          )}
        </List>
      </Section>
      <Section title="Adults">
        <List>
          {Object.values(family.familyMembers).map((adult) => {
            const menu = adultMenu({ family, me }, adult)
            const detail =
              ROLE_NAMES[adult.role] +
              (family.info.usualDriverId === adult.userId ? ' · Usual driver' : '')
            return (
              <ListRow
                key={adult.id}
                leading={<Avatar name={adult.name} />}
                title={adult.name}
                detail={detail}
                onPress={menu.some(Boolean) ? () => offer(adult.name, menu) : undefined}
              />
            )
          })}
          {can('inviteAdult', ids) && (
            <ListRow
              icon="invite"
              tone="action"
              title="Invite a guardian or nanny"
              onPress={invite}
            />
          )}
        </List>
      </Section>
      {edits && (
        <Button kind="secondary" icon="download" label="Download our data" onPress={download} />
      )}
      {can('deleteFamily', ids) && (
        <Button kind="danger" label="Delete family" onPress={deleteFamily} />
      )}
      {code ? (
        <Sheet title="Invite to your family" onClose={() => setCode(undefined)}>
          <InviteCard
            code={code}
            to={`the ${family.info.name} family`}
            note="It works once, within 14 days. Whoever uses it sees your children's rides and your address."
          />
        </Sheet>
      ) : null}
    </Screen>
  )
})
