import type { FamilyState } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { AnyOf, OneOf, type Option } from '@/ui/choices'
import type { Bound } from '@/ui/field'

interface FamilyChoice {
  family: FamilyState | undefined
  /** Null for one family, where there is nothing to ask. */
  field: ReactElement | null
}

export function useFamilyChoice(families: FamilyState[]): FamilyChoice {
  const [familyId, setFamilyId] = useState<string>()
  const family = families.find(({ id }) => id === familyId) ?? families[0]
  const field =
    families.length > 1 ? (
      <OneOf
        label="For which family?"
        options={families.map(({ id, info }) => ({ value: id, label: info.name }))}
        value={family?.id}
        onChange={setFamilyId}
      />
    ) : null
  return { family, field }
}

/** Which of a family's children take part in a group. With one child, there is nothing to ask. */
export function RegularsField(
  props: Bound<string[]> & { options: Option<string>[] },
): ReactElement | null {
  if (props.options.length < 2) return null
  return (
    <AnyOf
      ticks
      label="Who rides with this group?"
      hint="Your share of the driving goes by this."
      {...props}
    />
  )
}
