import { POSITIONS } from '@carpool/contract'
import { distanceMetres } from '@carpool/domain'
import { at, HOUSEHOLDS, occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { traces } from '../../../../../bench/traces'
import { succeeded } from '../../testing'
import { serverForTest } from '../../testing/stories'

/** A drive north at 10 m/s, with two fixes thrown kilometres to the side. */
const MADE_UP = {
  name: 'a made-up drive with jumps',
  mode: 'car',
  fixes: Array.from({ length: 60 }, (_, step) => ({
    lat: 40 + step * 0.00135,
    lng: step % 25 === 12 ? -74.1 : -74,
    takenAt: step * 15_000,
    accuracyMetres: 10,
    heading: null,
  })),
}
const TOP_SPEED = { car: 55, foot: 8 }

test.for([MADE_UP, ...traces])(
  'replaying $name shows no impossible jump, and alerts each family once',
  { timeout: 120_000 },
  async ({ fixes, mode }) => {
    const along = (share) => ({
      ...fixes[Math.floor((fixes.length - 1) * share)],
      label: `${share} of the way`,
    })
    const server = await serverForTest()
    const { groupId, parents, childIds } = await server.carpool(
      4,
      HOUSEHOLDS.map((household, index) => ({ ...household, home: along(index / 4) })),
    )
    const [sam, ...others] = parents
    await sam.do('editGroup', { groupId, type: mode === 'car' ? 'drive' : 'walk' })
    await sam.do('addTrip', { ...schoolRun(groupId, childIds), repeat: null, place: along(1) })
    const ride = rideIds(occurrenceOn(sam.group, '2027-01-11'))
    await sam.do('takeRide', { ...ride })
    const start = at('2027-01-11 07:30')
    await server.advanceTo(start)
    await sam.do('startRide', ride)

    const shown = []
    for (const fix of fixes) {
      server.clock.set(start + fix.takenAt - fixes[0].takenAt)
      succeeded(await sam.client.reportFix({ ...ride, fix, sentAt: fix.takenAt }, 'http'))
      const { car } = succeeded(await others[0].client.call(POSITIONS.read, ride))
      if (car.at !== shown.at(-1)?.at) shown.push(car)
    }
    const excess = shown
      .slice(1)
      .map(
        (car, index) =>
          distanceMetres(shown[index], car) -
          25 -
          (TOP_SPEED[mode] * (car.at - shown[index].at)) / 1000,
      )
    expect(Math.max(...excess)).toBeLessThanOrEqual(0)
    expect(shown.length).toBeGreaterThan(fixes.length * 0.8)
    await server.catchUp()
    expect(
      others.map(({ inbox }) => inbox.filter(({ title }) => title.endsWith('nearly there')).length),
    ).toEqual([1, 1, 1])
  },
)
