import { at } from '@carpool/domain/testing'
import { dumpDatabase } from '@carpool/server/testing'
import {
  button,
  choice,
  expect,
  fill,
  pickPlace,
  sees,
  seesNo,
  signIn,
  signUp,
  tab,
  tap,
  tapAtStop,
  test,
  text,
} from './fixtures'

const LEE_HOME = { latitude: 40.4312, longitude: -88.9624, accuracy: 10 }

test('Journey: first carpool', async ({ server, phone }) => {
  const sam = await phone(undefined, { geolocation: LEE_HOME, permissions: ['geolocation'] })
  const priya = await phone()

  await test.step('Sam signs up, with errors inline and a retry', async () => {
    await fill(sam, 'E-mail', 'sam@example.com')
    await fill(sam, 'Password', 'not my password')
    await tap(sam, 'Sign in')
    await sees(sam, "That e-mail and password don't match.")
    await tap(sam, 'Create an account')
    await tap(sam, 'Create account')
    await sees(sam, 'Enter your name.')
    await sam.route('**/auth/signup', (route) => route.abort(), { times: 1 })
    await signUp(sam, 'Sam Lee', 'sam@example.com')
    await sees(sam, "Can't reach sign-in")
    await tap(sam, 'Try again')
  })

  await test.step('Sam sets up a family from where he stands', async () => {
    await fill(sam, 'Child 1: first name', 'Ann')
    await tap(sam, /^Home:/)
    await tap(sam, 'Use my current location')
    await fill(sam, 'Address or name', '14 Alder Row')
    await tap(sam, 'Use this place')
    await tap(sam, 'Save family')
    await sees(sam, 'No rides yet')
  })

  const code = await test.step('Sam creates a group', async () => {
    await tap(sam, 'Create group')
    await fill(sam, 'Group name', 'Larkfield run')
    await pickPlace(sam, 'Usual destination', 'larkfield elem', /Larkfield Elementary/)
    await tap(sam, 'Create group')
    return sam.getByTestId('code').innerText()
  })

  await test.step('Priya signs up, finds her town, places a pin, and joins', async () => {
    await tap(priya, 'Create an account')
    await signUp(priya, 'Priya Rao', 'priya@example.com')
    await fill(priya, 'Child 1: first name', 'Ben')
    await tap(priya, 'Add another child')
    await fill(priya, 'Child 2: first name', 'Isha')
    await pickPlace(priya, 'Home', 'bloomington il', /Bloomington, IL/)
    await fill(priya, 'Address or name', '2 Birch Road')
    await tap(priya, 'Use this place')
    await sees(priya, 'Tap the map to place the pin first.')
    await priya.getByTestId('map').click({ position: { x: 300, y: 200 } })
    await tap(priya, 'Use this place')
    await tap(priya, 'Save family')
    await tap(priya, 'Join with code')
    await fill(priya, 'Invite code', `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase())
    await tap(priya, 'Continue')
    await sees(priya, /organised by the Lee family/)
    await tap(priya, 'Join group')
    await tap(priya, 'Done')
    await tab(priya, 'Members')
    await sees(priya, 'Waiting for a welcome')
  })

  await test.step('Sam welcomes her, adds a trip there and back, and takes the first ride', async () => {
    await tap(sam, 'Back')
    await tab(sam, 'Members')
    await tap(sam, /^Welcome the Rao family/)
    await seesNo(priya, 'Waiting for a welcome')
    await tab(sam, 'Schedule')
    await tap(sam, 'Add trip')
    await fill(sam, 'Trip name', 'School run')
    await button(sam, 'More options').scrollIntoViewIfNeeded()
    await tap(sam, 'Save trip')
    await expect(text(sam, 'Choose a time.')).toBeInViewport()
    await fill(sam, 'Departure time', '07:30')
    for (const name of ['Ann', 'Ben', 'Isha'])
      await expect(choice(sam, 'checkbox', name)).toBeChecked()
    await choice(sam, 'switch', 'Driver rotation').click()
    await choice(sam, 'switch', 'Add the ride home').click()
    await fill(sam, 'Collect for the ride home at', '15:10')
    await tap(sam, 'Save trip')
    await sees(sam, '80 upcoming rides')
    await tap(sam, /^7:30.*School run/)
    await tap(sam, 'Choose a driver')
    await tap(sam, /^Sam Lee/)
    await sees(sam, 'Change driver')
    await seesNo(sam, /seat|link|two homes/i)
  })

  await test.step('Both see it on Today, with a countdown', async () => {
    await server.advanceTo(at('2027-01-11 07:18'))
    await sam.goto('/')
    await priya.goto('/')
    await sees(sam, /You drive at 7:30/)
    await sees(sam, 'Leave in 12 min.')
    await sees(priya, /Ben and Isha: pickup at about 7:\d\d/)
    await sees(priya, 'Ben and Isha ride with Sam Lee')
    await sees(priya, 'Tomorrow')
    await expect(button(priya, /^3:10.*No driver/)).not.toContainText('Home at')
    await seesNo(priya, 'Everyone')
  })

  await test.step('Sam drives, and Priya watches the car come', async () => {
    await tap(sam, 'Open ride')
    await expect(sam.getByRole('list', { name: 'Stops' }).getByRole('listitem')).toHaveText([
      /Ann.*14 Alder Row/,
      /Ben and Isha.*2 Birch Road/,
      /Larkfield Elementary/,
    ])
    await tap(sam, 'Start ride')
    await tap(priya, 'Track ride')
    await sees(priya, /Sam Lee is \d+ min away/)
    await tapAtStop(sam, 'Picked up')

    const car = priya.getByTestId('car-live')
    const start = await car.boundingBox()
    for (let step = 1; step <= 8; step++) {
      await sam
        .context()
        .setGeolocation({ ...LEE_HOME, latitude: LEE_HOME.latitude + step * 0.0005 })
      await sam.waitForTimeout(900)
    }
    await expect.poll(async () => (await car.boundingBox()).y).toBeLessThan(start.y - 5)
    await sees(priya, /^Live, updated/)
  })

  await test.step('He marks stops, corrects a slip, and ends the ride', async () => {
    await tapAtStop(sam, 'Picked up')
    await sees(priya, 'Ben and Isha are on board')
    await tapAtStop(sam, /^Undo: Ben and Isha/)
    await sees(priya, /Sam Lee is .* away/)
    await tapAtStop(sam, 'Absent')
    await sam.getByRole('dialog').getByRole('button', { name: 'Isha' }).click()
    await tapAtStop(sam, 'Picked up')
    await expect(button(sam, 'End ride')).toBeHidden()
    await tapAtStop(sam, 'Dropped off')
    await tap(sam, 'End ride')
    await sees(sam, 'All done. Thank you!')
    await sees(priya, /Ben arrived at 7:\d\d/)
    await expect(
      priya
        .getByRole('list', { name: 'Timeline' })
        .getByRole('listitem')
        .filter({ hasNotText: 'Approaching' }),
    ).toHaveText([
      /Sam Lee started the ride/,
      /Ann picked up/,
      /Isha absent/,
      /Ben picked up/,
      /dropped off/,
      /The ride ended/,
    ])
  })

  await test.step('No position is left anywhere', async () => {
    await sees(priya, 'Location sharing has stopped')
    await expect(priya.getByTestId(/^car-/)).toHaveCount(0)
    expect(server.services.live.size).toBe(0)
    expect(JSON.stringify(await dumpDatabase(server.services.db))).not.toContain('40.4352')
  })

  await test.step('Sam signs out and in again', async () => {
    await tap(sam, 'Back to Today')
    await tab(sam, 'Settings')
    await tap(sam, 'Sign out')
    await signIn(sam, 'sam@example.com')
    await sees(sam, 'Completed')
  })
})
