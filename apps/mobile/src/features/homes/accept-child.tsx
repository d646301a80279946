import { custodyOf } from '@carpool/domain'
import { Redirect, router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { act, can } from '@/data/commands'
import { useFamilies } from '@/data/state'
import { Button } from '@/ui/button'
import { OneOf } from '@/ui/choices'
import { Empty } from '@/ui/states'
import { useFamilyChoice } from '../groups/family-choice'
import { twoHomesPath } from './custody-words'

interface Props {
  code: string
  familyName: string
  childName: string
}

export function AcceptChild({ code, familyName, childName }: Props): ReactElement {
  const { family, field } = useFamilyChoice(
    useFamilies().filter(({ id }) => can('acceptChild', { familyId: id })),
  )
  const [chosenId, setChosenId] = useState<string | null>()
  if (!family) return <Redirect href={{ pathname: '/setup', params: { next: `/join/${code}` } }} />

  const records = Object.values(family.children).filter(({ id }) => !custodyOf(family, id))
  const record = records.find(({ id, firstName }) =>
    chosenId === undefined ? firstName.toLowerCase() === childName.toLowerCase() : id === chosenId,
  )
  const ids = { familyId: family.id, childId: record?.id ?? null }

  async function accept(): Promise<void> {
    const shared = await act('acceptChild', { ...ids, code })
    if (shared?.id) router.replace(twoHomesPath(ids.familyId, shared.id))
  }

  return (
    <Empty
      icon="home"
      title={`A second home for ${childName}`}
      body={`The ${familyName} family would like to share ${childName}'s rides with you. You both see which nights are whose, and neither can see into the other's family.`}
    >
      {field}
      {records.length > 0 && (
        <OneOf
          label={`Is ${childName} in your family already?`}
          options={[
            ...records.map(({ id, firstName }) => ({ value: id, label: `Yes, as ${firstName}` })),
            { value: null, label: `No, add ${childName}` },
          ]}
          value={ids.childId}
          onChange={setChosenId}
        />
      )}
      <Button label={`Share ${childName}`} onPress={accept} />
    </Empty>
  )
}
