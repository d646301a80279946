import { readdirSync } from 'node:fs'
import { hashLinkToken, linkUrl } from '@carpool/domain'
import { HOUSEHOLDS } from '@carpool/domain/testing'
import { icsOf, PASSWORD } from '@carpool/server/testing'
import { TOTP } from 'otpauth'
import {
  choice,
  expect,
  fill,
  pickPlace,
  ridePath,
  schoolWeek,
  sees,
  seesNo,
  tap,
  test,
} from './fixtures'
import { looksRight } from './looks'
import { upload } from './team-site'

/** A pattern for the address of each of the app's route files. */
const ROUTES = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''))
  .map((path) => new RegExp(`^${path.replace(/\[\w+]/g, '[^/]+')}/?$`))

test('every screen passes axe and fits: light, dark, and small with large text', async ({
  server,
  phone,
}) => {
  test.setTimeout(600_000)
  const { groupId, parents, childIds, on, clock } = await schoolWeek(server, 4, {
    rotation: true,
    homeTime: '15:10',
  })
  const [sam, priya, tom] = parents
  await priya.do('sendMessage', { groupId, text: 'Ben has his cello today. Is there room?' })
  await sam.do('sendMessage', { groupId, text: 'Plenty.' })
  await tom.do('editProfile', { phone: '555 0102' })
  await priya.do('editChild', {
    familyId: priya.family.id,
    childId: priya.childIds[0],
    notes: 'Side gate.',
  })
  await priya.do('setDriver', {
    ...on('12'),
    driver: { userId: priya.id, familyId: priya.family.id },
  })
  await priya.do('askForCover', on('12'))
  const jo = await (await server.signUp('Jo Kim')).setUp({
    ...HOUSEHOLDS[2],
    name: 'Kim',
    children: [],
  })
  const code = await sam.do('inviteHome', { familyId: sam.family.id, childId: childIds[0] })
  await jo.do('acceptChild', { familyId: jo.family.id, code })
  const token = '1'.repeat(32)
  await tom.do('sendDriverLink', {
    ...on('13'),
    familyId: tom.family.id,
    tokenHash: hashLinkToken(token),
    guestName: 'Grandma June',
  })
  await clock('11 07:25')

  const page = await phone()
  const checked: string[] = []
  async function check(name: string, path?: string) {
    if (path) await page.goto(path)
    await looksRight(page, name)
    checked.push(new URL(page.url()).pathname)
  }

  for (const name of ['sign-up', 'forgot-password', 'reset-password', 'privacy', 'sign-in'])
    await check(name, `/${name}`)
  await page.getByLabel('E-mail').fill(sam.email)
  await page.getByLabel('Password', { exact: true }).fill('walnut ferry lantern')
  await tap(page, 'Sign in')
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible()

  const group = `/groups/${groupId}`
  const family = `/families/${sam.family.id}`
  const screens = {
    today: '/',
    ...Object.fromEntries(
      ['week', 'away', 'groups', 'alerts', 'settings', 'setup', 'join'].map((name) => [
        name,
        `/${name}`,
      ]),
    ),
    ...Object.fromEntries(
      ['profile', 'password', 'delete-account', 'availability', 'alerts', 'calendar'].map(
        (name) => [`settings-${name}`, `/settings/${name}`],
      ),
    ),
    ...Object.fromEntries(
      ['schedule', 'members', 'fairness', 'chat'].map((name) => [name, `${group}?tab=${name}`]),
    ),
    ...Object.fromEntries(
      ['edit', 'invite', 'our-rides', 'route', 'add-trip', 'days-off', 'history'].map((name) => [
        `group-${name}`,
        `${group}/${name}`,
      ]),
    ),
    'who-rides': `${group}/who-rides`,
    'not-found': '/nowhere',
    'new-group': '/groups/new',
    invitation: `/join/${await sam.inviteCode()}`,
    family,
    'family-edit': `${family}/edit`,
    child: `${family}/child?childId=${sam.childIds[0]}`,
    'two-homes': `${family}/two-homes?childId=${childIds[0]}`,
    nights: `${family}/nights?childId=${childIds[0]}`,
    'driver-link': linkUrl('', token),
    ride: ridePath(on('11')),
    cover: ridePath(on('12')),
    'ride-edit': ridePath(on('12'), '/edit?scope=following'),
    'before-drive': ridePath(on('11'), '/drive'),
    'before-track': ridePath(on('11'), '/track'),
  }
  for (const [name, path] of Object.entries(screens)) await check(name, path)

  await sam.do('startRide', on('11'))
  await sam.do('markRiders', { ...on('11'), childIds: [childIds[0]], mark: 'picked_up' })
  await sam.reportAt(on('11'), { ...HOUSEHOLDS[0].home, lat: 40.705 }, { heading: 0 })
  await check('drive', ridePath(on('11'), '/drive'))
  await check('track', ridePath(on('11'), '/track'))
  await page.goto('/groups/new')
  await tap(page, /^Usual destination/)
  await check('place-search')
  await tap(page, 'Close')
  await pickPlace(page, 'Usual destination', '40.75, -73.70', /Use these coordinates/)
  await check('place-pin')

  const games = icsOf({ SUMMARY: 'Otters at Herons', DTSTART: '20270116', LOCATION: 'Mill Field' })
  await check('import', `${group}/calendars`)
  await choice(page, 'radio', 'School days off').click()
  await upload(page, 'otters.ics', games)
  await sees(page, 'Which are closures?')
  await check('import-closures')
  await tap(page, 'Back')
  await choice(page, 'radio', 'Games and events').click()
  await upload(page, 'otters.ics', games)
  await sees(page, 'Import 1 event')
  await check('import-preview')
  await tap(page, 'Import 1 event')
  await sees(page, 'Riders and events')
  await check('imported')
  await tap(page, 'Riders and events')
  await check('imported-settings')

  await page.goto('/')
  await sees(page, /Home at about 3:\d\d/)
  await tap(page, /^Change plans for School run, Tue/)
  await check('change-plans')
  await page.context().setOffline(true)
  await tap(page, /^Ann is not riding/)
  await sees(page, '1 change not sent')
  await check('offline')
  await page.context().setOffline(false)
  await seesNo(page, '1 change not sent')

  await check('devices', '/settings/devices')
  await tap(page, 'Sign out all other devices')
  await check('devices-sign-out')
  await check('two-step-off', '/settings/two-step')
  await tap(page, 'Set it up')
  const secret = (await page.getByTestId('key').innerText()).replaceAll(' ', '')
  await check('two-step-key')
  await fill(page, 'Code', new TOTP({ secret }).generate({ timestamp: server.clock.now() }))
  await fill(page, 'Password', PASSWORD)
  await tap(page, 'Turn on')
  await sees(page, 'Two-step sign-in is on')
  await check('recovery-codes')
  await check('two-step-on', '/settings/two-step')
  await page.goto('/settings')
  await tap(page, 'Sign out')
  await fill(page, 'E-mail', sam.email)
  await fill(page, 'Password', PASSWORD)
  await tap(page, 'Sign in')
  await sees(page, 'Use a recovery code')
  await check('sign-in-code')

  expect(ROUTES.filter((route) => !checked.some((path) => route.test(path)))).toEqual([])
})
