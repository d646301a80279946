import type { CommandInput } from '../operations'
import type { Place } from '../places'
import { instantOf } from '../time'

export const ZONE = 'America/New_York'

/** A wall time in the tests' zone, written `2027-01-11 07:30`. */
export function at(wallTime: string): number {
  return instantOf(wallTime.slice(0, 10), wallTime.slice(11), ZONE)
}

/** A Monday, before the school run. */
export const MONDAY_MORNING = at('2027-01-11 06:00')

export const SCHOOL: Place = { label: 'Hillside School', lat: 40.75, lng: -73.7 }

export interface Household {
  parent: string
  name: string
  home: Place
  children: string[]
}

/** Made-up families along a line, from the farthest from school to the nearest. */
export const HOUSEHOLDS: [Household, Household, Household, Household] = [
  {
    parent: 'Sam Lee',
    name: 'Lee',
    children: ['Ann'],
    home: { label: '1 Alder Road', lat: 40.7, lng: -73.7 },
  },
  {
    parent: 'Priya Rao',
    name: 'Rao',
    children: ['Ben'],
    home: { label: '2 Birch Road', lat: 40.715, lng: -73.7 },
  },
  {
    parent: 'Tom Diaz',
    name: 'Diaz',
    children: ['Cleo'],
    home: { label: '3 Cedar Road', lat: 40.73, lng: -73.7 },
  },
  {
    parent: 'Uma Okoro',
    name: 'Okoro',
    children: ['Dev', 'Eve'],
    home: { label: '4 Damson Road', lat: 40.74, lng: -73.7 },
  },
]

/** Twelve families with fourteen children, three to each side of the school. */
export const TEAM: Household[] = [
  'Sam Lee: Ann',
  'Priya Rao: Ben',
  'Tom Diaz: Cleo',
  'Uma Okoro: Dev Eve',
  'Vic Marsh: Finn',
  'Wen Zhao: Gia',
  'Ada Novak: Hal Ivy',
  'Bo Ek: Jon',
  'Cy Adler: Kit',
  'Di Moss: Lia',
  'Ed Kaya: Max',
  'Flo Ruiz: Noa',
].map((line, index) => {
  const [parent = '', children = ''] = line.split(': ')
  const angle = (Math.floor(index / 3) * Math.PI) / 2
  const degrees = 0.03 - 0.005 * (index % 3)
  const home = {
    label: `${index + 1} Team Road`,
    lat: SCHOOL.lat + degrees * Math.cos(angle),
    lng: SCHOOL.lng + degrees * Math.sin(angle),
  }
  return { parent, name: parent.split(' ')[1] ?? '', home, children: children.split(' ') }
})

export function familyInput(household: Household): CommandInput<'createFamily'> {
  const { name, home, children } = household
  return { name, home, children: children.map((firstName) => ({ firstName })) }
}

export function groupInput(familyId: string): CommandInput<'createGroup'> {
  return { familyId, name: 'Hillside run', type: 'drive', destination: SCHOOL, zone: ZONE }
}

/** Every weekday at 07:30 from that Monday, with no rotation. */
export function schoolRun(groupId: string, childIds: string[]): CommandInput<'addTrip'> {
  return {
    groupId,
    childIds,
    title: 'School run',
    date: '2027-01-11',
    repeat: { weekdays: [1, 2, 3, 4, 5], endDate: null },
    time: '07:30',
    place: SCHOOL,
    rotation: false,
  }
}
