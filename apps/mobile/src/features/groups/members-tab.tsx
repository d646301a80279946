import {
  adultsOf,
  currentFamilies,
  type GroupFamily,
  listed,
  possibleOrganisers,
  wordsFor,
} from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { act, can } from '@/data/commands'
import { Avatar } from '@/ui/avatar'
import { useScreenfulFirst } from '@/ui/below-the-fold'
import { Button, IconButton } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { confirm, offer } from '@/ui/dialogs'
import { List, ListRow } from '@/ui/list'
import { ToggleRow } from '@/ui/toggle-row'
import type { InGroup } from '../shell/subjects'
import { CallButton } from './call-button'
import { AwaitingWelcome } from './group-notices'
import { childrenIn } from './own-children'

function familyMenu(
  { group, viewer }: InGroup,
  { familyId, name, excused }: GroupFamily,
): Parameters<typeof offer>[1] {
  const groupId = group.id
  const ids = { groupId, familyId }
  const isOurs = viewer.familyIds.includes(familyId)
  const heirs = can('handOverGroup', ids)
    ? possibleOrganisers(group).filter(
        (it) => it.familyId === familyId && it.userId !== viewer.userId,
      )
    : []

  async function remove(): Promise<void> {
    const body = 'They lose the schedule, chat and live rides at once, and the invite code changes.'
    if (await confirm({ title: `Remove the ${name} family?`, body, yes: 'Remove', danger: true }))
      await act('removeFamily', ids)
  }
  async function leave(): Promise<void> {
    const body =
      'Your children come off its rides, and your turns are open again. If nobody else could organise it, the group is deleted.'
    if (
      (await confirm({ title: `Leave ${group.info.name}?`, body, yes: 'Leave', danger: true })) &&
      (await act('leaveGroup', ids))
    )
      router.dismissTo('/groups')
  }

  return [
    can('excuseFamily', ids) && {
      label: excused ? 'Bring back into the turns' : `Excuse from ${wordsFor(group).driving}`,
      icon: 'fair',
      value: () => act('excuseFamily', { ...ids, excused: !excused }),
    },
    ...heirs.flatMap(({ userId, name: adult }) => {
      const organises = !group.info.coOrganiserIds.includes(userId)
      return [
        {
          label: organises ? `Make ${adult} a co-organiser` : `Stop ${adult} co-organising`,
          icon: 'edit' as const,
          value: () => act('setCoOrganiser', { groupId, userId, organises }),
        },
        {
          label: `Hand the group over to ${adult}`,
          icon: 'key' as const,
          value: async () =>
            (await confirm({
              title: `Make ${adult} the organiser?`,
              body: 'You become an ordinary member.',
              yes: 'Hand over',
            })) && act('handOverGroup', { groupId, userId }),
        },
      ]
    }),
    !isOurs &&
      can('removeFamily', ids) && {
        label: 'Remove from the group',
        icon: 'absent',
        tone: 'danger',
        value: remove,
      },
    isOurs &&
      can('leaveGroup', ids) && {
        label: 'Leave the group',
        icon: 'signOut',
        tone: 'danger',
        value: leave,
      },
  ]
}

function FamilyCard({ group, viewer, family }: InGroup & { family: GroupFamily }): ReactElement {
  const { familyId, name, welcomedAt, excused } = family
  const ids = { groupId: group.id, familyId }
  const isOurs = viewer.familyIds.includes(familyId)
  const children = childrenIn(group, [familyId])
  const regulars = listed(
    children.filter(({ regular }) => regular).map(({ firstName }) => firstName),
  )
  const menu = familyMenu({ group, viewer }, family)
  const title = `${name} family`

  return (
    <List>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={title}
        detail={regulars || 'No regular riders'}
        trailing={
          menu.some(Boolean) && (
            <IconButton
              label={`More for the ${title}`}
              icon="more"
              onPress={() => offer(title, menu)}
            />
          )
        }
      >
        {welcomedAt === null && <Chip tone="attention" icon="clock" label="Not welcomed yet" />}
        {excused && (
          <Chip tone="secondary" icon="fair" label={`Excused from ${wordsFor(group).driving}`} />
        )}
      </ListRow>
      {welcomedAt === null && can('welcomeFamily', ids) && (
        <ListRow
          icon="check"
          tone="action"
          title={`Welcome the ${title}`}
          detail="They can then drive, and see the stops of their rides"
          onPress={() => act('welcomeFamily', ids)}
        />
      )}
      {adultsOf(group, [familyId]).map(({ id, userId, name: adult, role }) => {
        const standing =
          userId === group.info.organiserId
            ? 'Organiser'
            : group.info.coOrganiserIds.includes(userId)
              ? 'Co-organiser'
              : role === 'carer'
                ? 'Nanny or carer'
                : 'Guardian'
        return (
          <ListRow
            key={id}
            icon="person"
            title={adult}
            detail={standing}
            trailing={<CallButton group={group} viewer={viewer} userId={userId} />}
          />
        )
      })}
      {isOurs &&
        children.map(({ childId, firstName, regular }) => (
          <ToggleRow
            key={childId}
            label={`${firstName} rides regularly`}
            value={regular}
            onChange={(value) =>
              act('editGroupChild', { groupId: group.id, childId, regular: value })
            }
          />
        ))}
      {isOurs && (
        <ListRow
          icon="calendar"
          title="Our trips and turns"
          onPress={() => router.push(`/groups/${group.id}/our-rides`)}
        />
      )}
    </List>
  )
}

export function MembersTab({ group, viewer }: InGroup): ReactElement {
  const isOurs = ({ familyId }: GroupFamily): number => Number(viewer.familyIds.includes(familyId))
  const families = [...currentFamilies(group)].sort((a, b) => isOurs(b) - isOurs(a))
  return (
    <>
      <AwaitingWelcome group={group} viewer={viewer} />
      {can('renewInvite', { groupId: group.id }) && (
        <Button
          kind="secondary"
          icon="invite"
          label="Invite families"
          onPress={() => router.push(`/groups/${group.id}/invite`)}
        />
      )}
      {useScreenfulFirst(families, 4).map((family) => (
        <FamilyCard key={family.id} group={group} viewer={viewer} family={family} />
      ))}
    </>
  )
}
