import { at, occurrenceOn, rideIds } from '@carpool/domain/testing'
import { FEED_URL, icsOf } from '@carpool/server/testing'
import { choice, expect, fill, ridePath, schoolWeek, sees, seesNo, tap } from './fixtures'
import { openImport, pin, test, upload } from './team-site'

test('Journey: school holidays', async ({ server, phone }) => {
  const { groupId, parents } = await schoolWeek(server)
  const [sam, priya] = [await phone(parents[0]), await phone(parents[1])]
  const allDay = (SUMMARY: string, DTSTART: string, DTEND = '') => ({ SUMMARY, DTSTART, DTEND })

  await test.step("Sam uploads the school's calendar, and ticks its closures", async () => {
    await openImport(sam, groupId)
    await choice(sam, 'radio', 'School days off').click()
    await upload(
      sam,
      'hillside.ics',
      icsOf(
        allDay('Staff training', '20270112'),
        allDay('Early dismissal', '20270113'),
        allDay('Winter break - school closed', '20270215', '20270220'),
        allDay('Spring recess', '20270412', '20270417'),
      ),
    )
    await tap(sam, 'Tick those that say closed')
    await expect(choice(sam, 'switch', 'Early dismissal')).not.toBeChecked()
    await choice(sam, 'switch', 'Staff training').click()
    await tap(sam, 'Add 3 closures')
    await sees(sam, 'Tomorrow · Staff training')
  })

  await test.step('Priya is told once, and the early dismissal still has its ride', async () => {
    await priya.goto('/alerts')
    await expect(priya.getByText(/cancelled/)).toHaveText(['6 rides cancelled'])
    await server.catchUp()
    expect(occurrenceOn(parents[1].group, '2027-01-13').cancelledBy).toBeNull()
  })

  await test.step('A holiday months ahead is skipped when its weeks come into view', async () => {
    await server.advanceTo(at('2027-03-01 06:00'))
    const isOff = (date: string) => occurrenceOn(parents[1].group, date).cancelledBy !== null
    expect(['09', '12', '16', '19'].map((day) => isOff(`2027-04-${day}`))).toEqual([
      false,
      true,
      true,
      false,
    ])
  })
})

test("Journey: a team's calendar changes the venue", async ({ server, site, phone }) => {
  const { groupId, parents } = await server.carpool()
  const [sam, priya] = [await phone(parents[0]), await phone(parents[1])]
  const game = {
    SUMMARY: 'Otters at Herons',
    DTSTART: '20270116T100000',
    DTEND: '20270116T113000',
    DESCRIPTION: 'Arrival Time: 9:15 AM',
    LOCATION: 'Mill Field',
  }
  const others = [
    { SUMMARY: 'Practice', DTSTART: '20270113T170000', RRULE: 'FREQ=WEEKLY;COUNT=8' },
    { SUMMARY: 'Cup tie', DTSTART: '20270123', LOCATION: 'Mill Field' },
  ]
  site.body = icsOf(game, ...others)
  const ride = () => occurrenceOn(parents[1].group, '2027-01-16')

  await test.step('Sam pastes the link, and leaves out the practices', async () => {
    await openImport(sam, groupId)
    await fill(sam, 'Calendar link', 'teams.example')
    await tap(sam, 'Preview')
    await sees(sam, 'Paste a link that starts with https:// or webcal://.')
    await fill(sam, 'Calendar link', FEED_URL.replace('https', 'webcal'))
    await tap(sam, 'Preview')
    await sees(
      sam,
      /Sat, Jan 16 · arrive 9:15\sAM · collect 11:30\sAM · Mill Field · Needs a place/,
    )
    await choice(sam, 'switch', 'Practice').click()
    await choice(sam, 'switch', 'Driver rotation').click()
    await tap(sam, 'Import 2 events')
  })

  await test.step('He places the field once, and gives the cup tie its time', async () => {
    await sees(sam, 'For Otters at Herons')
    await pin(sam, 'Mill Field', '40.80, -73.70')
    await sees(sam, '1 event needs a time or a place')
    await fill(sam, 'Start of Cup tie, Sat, Jan 23', '13:00')
    await tap(sam, /^Set the time/)
    await sees(sam, 'Every event has a time and a place')
    await tap(sam, 'See the schedule')
    await sees(sam, '4 upcoming rides')
    await server.catchUp()
    await parents[1].do('takeRide', rideIds(ride()))
    await parents[1].do('confirmRide', rideIds(ride()))
  })

  await test.step('The site goes down: Sam is warned, and nothing is cancelled', async () => {
    site.status = 503
    await server.advanceTo(at('2027-01-12 09:00'))
    await sees(sam, 'Otters may be out of date')
    await sees(sam, '4 upcoming rides')
  })

  await test.step('The game moves to a new ground, and Priya keeps the drive', async () => {
    site.status = 200
    site.body = icsOf({ ...game, LOCATION: 'Quarry Park' }, ...others)
    await server.advanceTo(at('2027-01-15 09:00'))
    await priya.goto(ridePath(rideIds(ride())))
    await sees(priya, 'The time or place may be changing')
    await seesNo(sam, 'Otters may be out of date')
    await tap(sam, 'Set them')
    await pin(sam, 'Quarry Park', '40.82, -73.72')
    await seesNo(priya, 'The time or place may be changing')
    await sees(priya, /Quarry Park/)
    await server.catchUp()
    expect(ride().rides[0].crew).toMatchObject([{ userId: parents[1].id, confirmedAt: null }])
  })
})

test("a spreadsheet's columns and date order are settled in the preview", async ({
  server,
  phone,
}) => {
  const { groupId, parents } = await server.carpool()
  const sam = await phone(parents[0])
  await openImport(sam, groupId)
  await upload(
    sam,
    'spring.csv',
    'Spring games\n\nDate;Time;Fixture;Field\n03/04/2027;2:30;Derby;Hillside School',
  )
  await choice(sam, 'radio', 'Day first').click()
  await tap(sam, 'Check the columns')
  await tap(sam, /^Name/)
  await sam.getByRole('dialog').getByRole('button', { name: 'Fixture' }).click()
  await sees(sam, /Sat, Apr 3 · arrive 2:00\sPM · collect 4:00\sPM/)
  await tap(sam, 'Import 1 event')
  await sees(sam, '2 upcoming rides')

  await openImport(sam, groupId)
  await tap(sam, /^spring\.csv/)
  await tap(sam, 'Riders and events')
  await choice(sam, 'switch', 'Add the rides home').click()
  await tap(sam, 'Save')
  await tap(sam, 'Remove this calendar')
  await tap(sam, /^Keep its trips/)
  await sees(sam, '1 upcoming ride')
  await sees(sam, /Derby/)
})
