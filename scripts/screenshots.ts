// Takes the README's screenshots from the demo. Run it with `npx tsx`, after a build.
import { chromium, type Page } from '@playwright/test'
import { buildNeighbourhood, DEMO_ZONE, ridesAhead } from '../apps/server/src/demo/neighbourhood'
import { driveLive } from '../apps/server/src/demo/simulated-driver'
import { executablePath } from './chromium.js'

const neighbourhood = await buildNeighbourhood({ now: Date.UTC(2027, 0, 13, 18) })
const { server, parents } = neighbourhood
const [occurrence] = ridesAhead(neighbourhood)
const ride = occurrence?.rides[0]
const driver = parents.find(({ id }) => id === ride?.crew[0]?.userId)
const watcher = parents.find(({ family }) => family.id === ride?.plan?.stops.at(-2)?.id)
if (!occurrence || !driver || !watcher) throw new Error('The demo has no ride to show')

const browser = await chromium.launch({ executablePath })

async function phoneOf(name: string, colorScheme: 'light' | 'dark'): Promise<Page> {
  const viewport = { width: 390, height: 800 }
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 1.5,
    baseURL: server.url,
    timezoneId: DEMO_ZONE,
  })
  await page.goto('/')
  await page.getByRole('button', { name }).click()
  await page.getByRole('tab', { name: 'Today' }).waitFor()
  return page
}

async function shoot(page: Page, path: string, name: string): Promise<void> {
  await page.goto(path)
  await page.waitForTimeout(2500)
  await page.screenshot({ path: `docs/screenshots/${name}.png` })
}

const [driving, watching] = [
  await phoneOf(driver.name, 'dark'),
  await phoneOf(watcher.name, 'light'),
]
const ridePath = `/groups/${occurrence.groupId}/rides/${occurrence.id}`
await shoot(watching, '/', 'today')
await shoot(watching, `/groups/${occurrence.groupId}?tab=fairness`, 'fairness')

const stop = new AbortController()
driveLive(neighbourhood, occurrence, stop.signal).catch(() => {})
await watching.waitForTimeout(45_000)
await shoot(watching, `${ridePath}/track`, 'track')
await shoot(driving, `${ridePath}/drive`, 'drive')

stop.abort()
await browser.close()
await server.stop()
