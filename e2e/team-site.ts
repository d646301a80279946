import { TeamSite } from '@carpool/server/testing'
import type { Page } from '@playwright/test'
import { test as base, fill, tap } from './fixtures'

export const test = base.extend<{ site: TeamSite }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  site: ({}, use) => use(new TeamSite()),
  serverOptions: ({ site }, use) => use({ outbound: site.outbound }),
})

export async function openImport(page: Page, groupId: string) {
  await page.goto(`/groups/${groupId}`)
  await tap(page, 'More schedule options')
  await tap(page, /^Import a calendar/)
}

export async function pin(page: Page, venue: string, coordinates: string) {
  await tap(page, new RegExp(`^${venue}:`))
  await fill(page, 'Address, place or town', coordinates)
  await tap(page, 'Use these coordinates')
  await fill(page, 'Address or name', venue)
  await tap(page, 'Use this place')
}

export async function upload(page: Page, name: string, contents: string) {
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Choose an ICS or CSV file')
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) })
}
