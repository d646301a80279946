import { at, occurrenceOn, rideIds, schoolRun, ZONE } from '@carpool/domain/testing'
import { PASSWORD, type Person, type TestOptions, TestServer } from '@carpool/server/testing'
import { type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test'

export { expect }

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: ZONE,
  serviceWorkers: 'block',
}

interface Fixtures {
  serverOptions: TestOptions
  server: TestServer
  /** A browser of its own at phone size, signed in as `person` if there is one. */
  phone(person?: Person, options?: BrowserContextOptions): Promise<Page>
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await TestServer.start(serverOptions)
    await use(server)
    await server.stop()
  },
  phone: async ({ browser, server }, use) => {
    const pages: Page[] = []
    const errors: Error[] = []
    await use(async (person, options) => {
      const page = await (
        await browser.newContext({ ...PHONE, ...options, baseURL: server.url })
      ).newPage()
      pages.push(page)
      page.on('pageerror', (error) => errors.push(error))
      await page.goto('/')
      if (person) await signIn(page, person.email)
      return page
    })
    for (const page of pages) await page.context().close()
    expect(errors).toEqual([])
  },
})

// Screens that lie under the one on top are still in the page, so only what shows is looked at.
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first()
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first()
export const tap = (page: Page, name: string | RegExp) => button(page, name).click()
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click()
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true })
export const fill = (page: Page, label: string, value: string) => field(page, label).fill(value)
export const choice = (page: Page, role: 'checkbox' | 'radio' | 'switch', name: string) =>
  page.getByRole(role, { name, exact: true })
export const sees = (page: Page, words: string | RegExp) => expect(text(page, words)).toBeVisible()
export const seesNo = (page: Page, words: string | RegExp) => expect(text(page, words)).toBeHidden()

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await fill(page, 'E-mail', email)
  await fill(page, 'Password', password)
  await tap(page, 'Sign in')
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible()
}

export async function signUp(page: Page, name: string, email: string) {
  await fill(page, 'Your name', name)
  await fill(page, 'E-mail', email)
  await fill(page, 'Password', PASSWORD)
  await tap(page, 'Create account')
}

export async function pickPlace(page: Page, label: string, typed: string, result: RegExp) {
  await tap(page, new RegExp(`^${label}:`))
  await fill(page, 'Address, place or town', typed)
  await page.getByRole('dialog').getByRole('button', { name: result }).first().click()
}

/** The big button takes no second tap straight after the first. */
export async function tapAtStop(page: Page, name: string | RegExp) {
  await page.waitForTimeout(750)
  await tap(page, name)
}

export const ridePath = ({ groupId, occurrenceId }, page = '') =>
  `/groups/${groupId}/rides/${occurrenceId}${page}`

/** Families with a weekday school run at 07:30. The organiser drives on Monday. */
export async function schoolWeek(server: TestServer, size = 2, trip = {}) {
  const { groupId, parents, childIds } = await server.carpool(size)
  const [sam] = parents
  await sam.do('addTrip', { ...schoolRun(groupId, childIds), ...trip })
  const on = (day: string, direction: 'to' | 'from' = 'to') =>
    rideIds(occurrenceOn(sam.group, `2027-01-${day}`, direction))
  const assign = async (day: string, { id: userId, family }: Person) => {
    await sam.do('setDriver', { ...on(day), driver: { userId, familyId: family.id } })
    await server.catchUp()
  }
  await assign('11', sam)
  return {
    groupId,
    parents,
    childIds,
    on,
    assign,
    clock: (time: string) => server.advanceTo(at(`2027-01-${time}`)),
  }
}
