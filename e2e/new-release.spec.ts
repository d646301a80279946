import { expect, fill, schoolWeek, sees, tab, tap, test } from './fixtures'

test('the web app takes a new release by itself, but not over typed text or during a ride', async ({
  server,
  phone,
}) => {
  const { parents, childIds, on, clock } = await schoolWeek(server)
  const [sam, priya] = parents
  await clock('11 07:25')
  const page = await phone(priya, { serviceWorkers: 'allow' })
  await page.evaluate(() => navigator.serviceWorker.ready)
  await page.clock.install()
  await page.reload()
  let reloads = 0
  page.on('load', () => reloads++)
  const isWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)
  async function staysPut() {
    await page.clock.fastForward('01:00')
    await page.waitForTimeout(500)
    expect({ reloads, isWaiting: await isWaiting() }).toEqual({ reloads: 0, isWaiting: true })
  }
  async function draft(text: string) {
    await tab(page, 'Groups')
    await tap(page, /^Hillside run/)
    await tab(page, 'Chat')
    await fill(page, 'Message', text)
    await tap(page, 'Back')
  }

  await tab(page, 'Groups')
  await tap(page, 'Create group')
  await fill(page, 'Group name', 'Swimming')
  // A worker under another address is a new release, as far as the browser knows.
  await page.evaluate(() => void navigator.serviceWorker.register('/service-worker.js?next'))
  await expect.poll(isWaiting).toBe(true)
  await staysPut()
  await tap(page, 'Back')
  await tap(page, 'Discard')

  await draft('Half a thought')
  await staysPut()
  await sam.do('startRide', on('11'))
  await draft('')
  await tab(page, 'Today')
  await sees(page, 'Track ride')
  await staysPut()

  for (const mark of ['picked_up', 'dropped_off'])
    await sam.do('markRiders', { ...on('11'), childIds, mark })
  await sam.do('endRide', on('11'))
  await sees(page, 'Completed')
  await page.clock.fastForward('01:00')
  await expect.poll(() => reloads).toBe(1)
  await sees(page, 'Completed')
})
