import { ridersIn } from '@carpool/domain'
import { at, occurrenceOn, rideIds, TEAM } from '@carpool/domain/testing'
import { FEED_URL, icsOf } from '@carpool/server/testing'
import { choice, expect, fill, ridePath, sees, seesNo, tap } from './fixtures'
import { looksRight } from './looks'
import { openImport, pin, test } from './team-site'

test('Journey: away game', async ({ server, site, phone }) => {
  test.slow()
  const team = await server.carpool(TEAM.length, TEAM)
  const parents = [...team.parents]
  const drivers = [0, 3, 6, 11].map((index) => parents[index])
  const [sam, priya, flo] = [
    await phone(parents[0]),
    await phone(parents[1]),
    await phone(parents[11]),
  ]
  await parents[2].do('editProfile', { phone: '555 0102' })
  const event = {
    SUMMARY: 'Otters at Herons',
    DTSTART: '20270116T100000',
    DESCRIPTION: 'Arrival Time: 9:15 AM',
    LOCATION: 'Mill Field',
  }
  site.body = icsOf(event)
  const game = () => occurrenceOn(parents[0].group, '2027-01-16')
  const carOf = (userId?: string) =>
    game().rides.findIndex(({ crew }) => crew[0]?.userId === userId)
  const seating = () => game().riders.map(({ childId, rideId }) => [childId, rideId])

  await test.step('Sam imports the fixture, and its fourteen children get four cars', async () => {
    await openImport(sam, team.groupId)
    await fill(sam, 'Calendar link', FEED_URL)
    await tap(sam, 'Preview')
    await choice(sam, 'switch', 'Add the rides home').click()
    await choice(sam, 'switch', 'Driver rotation').click()
    await tap(sam, 'Import 1 event')
    await pin(sam, 'Mill Field', '40.75, -73.70')
    await tap(sam, 'See the schedule')
    await sees(sam, '0 of 14 seated')
    await server.catchUp()
    expect(game().rides).toHaveLength(4)
  })

  await test.step('Sam has three seats, and with two more drivers eleven are seated', async () => {
    await sam.goto(ridePath(rideIds(game())))
    await tap(sam, "I'll drive")
    await sees(sam, 'Seats not known')
    await tap(sam, 'Set my seats')
    await tap(sam, /^3 children/)
    await sees(sam, '3 of 3 seats taken')
    await seesNo(sam, 'How many children can you take?')
    for (const driver of drivers.slice(1, 3)) {
      await server.catchUp()
      await driver.do('takeRide', rideIds(game(), carOf(undefined)))
    }
    await sees(sam, '11 of 14 seated')
    await sees(sam, /^No seat yet for \w+, \w+,? and \w+$/)
    await looksRight(sam, 'short-of-seats')
  })

  await test.step('Flo takes the last car, and Sam moves Ben into it', async () => {
    await flo.goto(ridePath(rideIds(game())))
    await sees(flo, '11 of 14 seated')
    await tap(flo, /^Car \d: nobody yet/)
    await tap(flo, "I'll drive")
    await sees(sam, '14 of 14 seated')
    await tap(sam, "Change Ben's plans")
    await tap(sam, "Move to Flo Ruiz's car")
    await priya.goto('/alerts')
    await sees(priya, 'Ben now rides with Flo Ruiz')
  })

  await test.step('The venue changes the day before, and everyone keeps their car', async () => {
    await server.catchUp()
    const before = seating()
    site.body = icsOf({ ...event, LOCATION: 'Quarry Park' })
    await server.advanceTo(at('2027-01-15 09:00'))
    await sam.goto(`/groups/${team.groupId}`)
    await tap(sam, 'Set them')
    await pin(sam, 'Quarry Park', '40.76, -73.71')
    await sees(flo, /Quarry Park/)
    await sees(flo, /Not confirmed yet/)
    await server.catchUp()
    expect(seating()).toEqual(before)
    expect(ridersIn(game(), game().rides[carOf(parents[11].id)]).map((it) => it.childId)).toContain(
      parents[1].childIds[0],
    )
  })

  await test.step('On the day Sam sees all four cars, and Priya only the one with Ben', async () => {
    await server.advanceTo(at('2027-01-16 08:45'))
    await parents[0].do('editOccurrence', { ...rideIds(game()), time: '09:20' })
    await sam.goto(ridePath(rideIds(game())))
    await tap(sam, 'Call one of them')
    await sees(sam, '555 0102')
    for (const driver of drivers) {
      const ids = rideIds(game(), carOf(driver.id))
      await driver.do('startRide', ids)
      await driver.reportAt(ids, driver.family.info.home)
    }
    for (const page of [sam, priya]) await page.goto(ridePath(rideIds(game())))
    const map = sam.getByLabel(/^A map of the cars of \w+ \w+, \w+ \w+, \w+ \w+,? and \w+ \w+/)
    await expect(map).toBeVisible()
    await expect(priya.getByLabel('A map of the cars of Flo Ruiz.')).toBeVisible()
    await looksRight(sam, 'on-the-road')
  })
})
