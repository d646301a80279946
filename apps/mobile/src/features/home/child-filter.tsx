import { type AgendaItem, type Child, custodyOf, type FamilyState, ownChild } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { useFamilies } from '@/data/state'
import { Filter } from '@/ui/choices'

interface ChildFilter {
  /** Whether a ride carries the chosen child. Undefined while everyone is shown. */
  carriesChosen: ((item: AgendaItem) => boolean) | undefined
  /** Null where the children always ride together, and there is nothing to choose. */
  field: ReactElement | null
}

/** A step-parent may hold both homes' records of a child, who is listed once all the same. */
function childrenOf(families: FamilyState[]): { family: FamilyState; child: Child }[] {
  const records = families.flatMap((family) =>
    Object.values(family.children).map((child) => {
      return { family, child, key: custodyOf(family, child.id)?.id ?? child.id }
    }),
  )
  return records.filter((it) => records.find(({ key }) => key === it.key) === it)
}

function rideApart(items: AgendaItem[]): boolean {
  const carloads = items.map(({ ownRiders }) => ownRiders).filter(({ length }) => length > 0)
  const { size } = new Set(carloads.flat().map(({ childId }) => childId))
  return carloads.some(({ length }) => length < size)
}

export function useChildFilter(items: AgendaItem[]): ChildFilter {
  const families = useFamilies()
  const children = rideApart(items) ? childrenOf(families) : []
  const [childId, setChildId] = useState<string>()
  const chosen =
    children.length > 1 ? children.find(({ child }) => child.id === childId) : undefined
  const options = children.map(({ family, child: { id, firstName } }) => {
    const hasNamesake = children.some(
      (it) => it.child.id !== id && it.child.firstName === firstName,
    )
    return { value: id, label: hasNamesake ? `${firstName} ${family.info.name}` : firstName }
  })
  return {
    carriesChosen:
      chosen &&
      (({ ownRiders }) =>
        ownRiders.some((rider) => ownChild(chosen.family, rider.childId) === chosen.child)),
    field:
      children.length > 1 ? (
        <Filter
          label="Show"
          options={[{ value: undefined, label: 'Everyone' }, ...options]}
          value={chosen?.child.id}
          onChange={setChildId}
        />
      ) : null,
  }
}
