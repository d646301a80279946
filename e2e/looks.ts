import AxeBuilder from '@axe-core/playwright'
import { expect, type Page, test } from '@playwright/test'

const PHONE = { width: 390, height: 844 }
const LOOKS = [
  { look: 'large', colorScheme: 'light', viewport: { width: 320, height: 640 }, text: '200%' },
  { look: 'dark', colorScheme: 'dark', viewport: PHONE, text: '' },
  { look: 'light', colorScheme: 'light', viewport: PHONE, text: '' },
] as const

const nextPaint = (page: Page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  )

/** Checks the screen with axe, and that it fits, in each look. With `PICTURES` set, it keeps one of each. */
export async function looksRight(page: Page, name: string) {
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeAttached()
  await page.waitForTimeout(400)
  for (const { look, colorScheme, viewport, text } of LOOKS) {
    await page.evaluate(
      (size) => document.documentElement.style.setProperty('font-size', size),
      text,
    )
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize(viewport)
    await nextPaint(page)
    if (process.env.PICTURES)
      await page.screenshot({ path: test.info().outputPath(`${name}-${look}.png`) })

    // The app has no frames, which is all that the slower mode is for.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze()
    const overflowing = await page.$$eval(
      '[role=button], [role=heading], [role=tab], input',
      (all) =>
        all
          .filter((it) => it.getBoundingClientRect().right > innerWidth + 1)
          .map((it) => `too wide: ${it.textContent}`),
    )
    const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`)
    expect.soft([...faults, ...overflowing], `${name}, ${look}`).toEqual([])
  }
}
