import type { FamilyState } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { useFamilies } from '@/data/state'
import { AnyOf, OneOf } from '@/ui/choices'

interface FamilyChoice {
  family: FamilyState | undefined
  regularChildIds: string[]
  /** Empty for one family with one child, where there is nothing to ask. */
  fields: ReactElement
}

/** Which of my families, and which of its children, take part in a group. */
export function useFamilyChoice(eligible: (family: FamilyState) => boolean): FamilyChoice {
  const all = useFamilies()
  const families = all.filter(eligible)
  const [familyId, setFamilyId] = useState<string>()
  const [chosen, setChosen] = useState<string[]>()
  const family = families.find(({ id }) => id === familyId) ?? families[0] ?? all[0]
  const children = Object.values(family?.children ?? {})
  const regularChildIds = chosen ?? children.map(({ id }) => id)

  function changeFamily(id: string | undefined): void {
    setFamilyId(id)
    setChosen(undefined)
  }

  const fields = (
    <>
      {families.length > 1 && (
        <OneOf
          label="For which family?"
          options={families.map(({ id, info }) => ({ value: id, label: info.name }))}
          value={family?.id}
          onChange={changeFamily}
        />
      )}
      {children.length > 1 && (
        <AnyOf
          ticks
          label="Who rides with this group?"
          hint="Your share of the driving goes by this."
          options={children.map(({ id, firstName }) => ({ value: id, label: firstName }))}
          value={regularChildIds}
          onChange={setChosen}
        />
      )}
    </>
  )
  return { family, regularChildIds, fields }
}
