import { counted, groupDetails, type Place, type Point } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { act, can, orFault } from '@/data/commands'
import { useFamilies } from '@/data/state'
import { Button } from '@/ui/button'
import { OneOf, Stepper } from '@/ui/choices'
import { confirm } from '@/ui/dialogs'
import { type Form, Submit, useZodForm } from '@/ui/form'
import { deviceLocale } from '@/ui/format'
import { goBack, Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { PlaceField } from '../places/place-field'
import { inGroup } from '../shell/subjects'
import { RegularsField, useFamilyChoice } from './family-choice'
import { TYPE_NAMES } from './group-words'

function GroupFields({
  bind,
  near,
}: Pick<Form<z.input<typeof groupDetails>>, 'bind'> & { near?: Point }): ReactElement {
  return (
    <>
      <TextField label="Group name" placeholder="Hillside school run" {...bind('name')} />
      <OneOf
        label="How do you travel?"
        options={[
          { value: 'drive', label: TYPE_NAMES.drive, icon: 'car' },
          { value: 'walk', label: TYPE_NAMES.walk, icon: 'walk' },
        ]}
        {...bind('type')}
      />
      <PlaceField label="Usual destination" near={near} {...bind('destination')} />
    </>
  )
}

export function CreateGroupScreen(): ReactElement {
  const families = useFamilies()
  // With no family that may, the first is sent, and its refusal says why.
  const { family = families[0], field } = useFamilyChoice(
    families.filter(({ id }) => can('createGroup', { familyId: id })),
  )
  const children = Object.values(family?.children ?? {})
  const except = (ids: string[]): string[] =>
    children.map(({ id }) => id).filter((id) => !ids.includes(id))
  const [leftOutIds, setLeftOutIds] = useState<string[]>([])
  const regularChildIds = except(leftOutIds)
  const form = useZodForm(
    groupDetails,
    { name: '', type: 'drive', destination: undefined as unknown as Place },
    (values) =>
      orFault(
        client.send('createGroup', {
          ...values,
          familyId: family?.id ?? '',
          regularChildIds,
          zone: deviceLocale().zone,
        }),
        ({ id }) => {
          router.replace(`/groups/${id}`)
          router.push(`/groups/${id}/invite`)
        },
      ),
  )
  return (
    <Screen
      title="Create a group"
      back="/groups"
      footer={<Submit form={form} label="Create group" />}
    >
      <GroupFields bind={form.bind} near={family?.info.home} />
      {field}
      <RegularsField
        options={children.map(({ id, firstName }) => ({ value: id, label: firstName }))}
        value={regularChildIds}
        onChange={(ids) => setLeftOutIds(except(ids))}
      />
    </Screen>
  )
}

const settings = groupDetails.extend({
  shareBy: z.enum(['children', 'rides']),
  marginMinutes: z.number(),
  childrenPerAdult: z.number().nullable(),
})

export const EditGroupScreen = inGroup(function EditGroup({ group }): ReactElement {
  const ids = { groupId: group.id }
  const back = `/groups/${group.id}`
  const form = useZodForm(settings, group.info, (_, changes) =>
    orFault(client.send('editGroup', { ...ids, ...changes }), () => goBack(back)),
  )
  const ratio = form.bind('childrenPerAdult')

  async function deleteGroup(): Promise<void> {
    const body = 'Its schedule, chat and history go for every family. This cannot be undone.'
    if (
      (await confirm({
        title: `Delete ${group.info.name}?`,
        body,
        yes: 'Delete group',
        danger: true,
      })) &&
      (await act('deleteGroup', ids))
    )
      router.dismissTo('/groups')
  }

  return (
    <Screen
      title="Group settings"
      subtitle={`Times are in ${group.info.zone.replaceAll('_', ' ')}`}
      back={back}
      footer={<Submit form={form} label="Save" />}
    >
      <GroupFields bind={form.bind as Form<z.input<typeof groupDetails>>['bind']} />
      <OneOf
        label="Share the turns"
        hint={
          form.values.shareBy === 'rides'
            ? 'From now on, a child who rides only on Mondays counts only on Mondays.'
            : "Each family's share goes by its regular riders."
        }
        options={[
          { value: 'children', label: 'By children' },
          { value: 'rides', label: 'By rides taken' },
        ]}
        {...form.bind('shareBy')}
      />
      <Stepper
        label={'Time to spare on "arrive by" trips'}
        min={0}
        max={60}
        step={5}
        describe={(minutes) => counted(minutes, 'minute')}
        {...form.bind('marginMinutes')}
      />
      {form.values.type === 'walk' && (
        <Stepper
          label="Children for each adult"
          min={0}
          max={30}
          describe={(count) => (count ? `Up to ${count}` : 'No limit')}
          value={ratio.value ?? 0}
          onChange={(count) => ratio.onChange(count || null)}
        />
      )}
      {can('deleteGroup', ids) && (
        <Button kind="danger" label="Delete group" onPress={deleteGroup} />
      )}
    </Screen>
  )
})
