import { childDetails, custodyOf, familyDetails, otherHomeIn } from '@carpool/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { act, orFault } from '@/data/commands'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialogs'
import { Submit, useZodForm } from '@/ui/form'
import { List, ListRow } from '@/ui/list'
import { goBack, Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { ToggleRow } from '@/ui/toggle-row'
import { twoHomesPath } from '../homes/custody-words'
import { PlaceField } from '../places/place-field'
import { inFamily } from '../shell/subjects'

export const EditFamilyScreen = inFamily(function EditFamily({ family }): ReactElement {
  const back = `/families/${family.id}`
  const { name, home } = family.info
  const form = useZodForm(familyDetails, { name, home }, (_, changes) =>
    orFault(client.send('editFamily', { familyId: family.id, ...changes }), () => goBack(back)),
  )
  return (
    <Screen title="Name and home" back={back} footer={<Submit form={form} label="Save" />}>
      <TextField label="Family name" {...form.bind('name')} />
      <PlaceField label="Home" {...form.bind('home')} />
    </Screen>
  )
})

const { firstName, notes, pickup } = childDetails.shape
const childForm = z.object({
  firstName,
  notes: notes.unwrap(),
  pickup: pickup.unwrap(),
  needsBooster: z.boolean(),
})

export const ChildScreen = inFamily(function Child({ family }): ReactElement {
  const { childId } = useLocalSearchParams()
  const child = Object.values(family.children).find(({ id }) => id === childId)
  const familyId = family.id
  const back = `/families/${familyId}`
  const form = useZodForm(
    childForm,
    child ?? { firstName: '', notes: '', pickup: null, needsBooster: false },
    (values, changes) =>
      orFault(
        child
          ? client.send('editChild', { ...changes, familyId, childId: child.id })
          : client.send('addChild', { ...values, familyId }),
        () => goBack(back),
      ),
  )
  const place = form.bind('pickup')
  const custody = child && custodyOf(family, child.id)

  async function remove(): Promise<void> {
    if (
      !child ||
      !(await confirm({
        title: `Remove ${child.firstName}?`,
        body: custody
          ? 'The sharing ends, and their other home keeps its own record and any seats in its groups.'
          : 'They come off every ride to come.',
        yes: 'Remove',
        danger: true,
      }))
    )
      return
    if (await act('removeChild', { familyId, childId: child.id })) goBack(back)
  }

  return (
    <Screen
      title={child?.firstName ?? 'Add a child'}
      back={back}
      footer={<Submit form={form} label="Save" />}
    >
      <TextField label="First name" autoCapitalize="words" {...form.bind('firstName')} />
      <TextField
        label="Notes for the driver"
        hint="Seen only by your family and the adults on their ride."
        multiline
        {...form.bind('notes')}
      />
      <PlaceField
        label="Collected at"
        near={family.info.home}
        none={{ label: 'Home', choose: () => place.onChange(null) }}
        {...place}
      />
      <List>
        <ToggleRow label="Needs a booster seat" {...form.bind('needsBooster')} />
        {child && (
          <ListRow
            icon="home"
            title="Two homes"
            detail={custody && `Shared with the ${otherHomeIn(custody, familyId).name} family`}
            onPress={() => router.push(twoHomesPath(familyId, child.id))}
          />
        )}
      </List>
      {child && <Button kind="danger" label={`Remove ${child.firstName}`} onPress={remove} />}
    </Screen>
  )
})
