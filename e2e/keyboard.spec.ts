import { messagesOf } from '@carpool/domain'
import { PASSWORD } from '@carpool/server/testing'
import type { Locator } from '@playwright/test'
import { button, choice, expect, field, schoolWeek, sees, seesNo, test } from './fixtures'

const MOST_TABS = 60

test('a parent with only a keyboard signs in, changes plans, adds a trip, chats and drives', async ({
  server,
  phone,
}) => {
  const { parents, clock } = await schoolWeek(server)
  const [sam, priya] = parents
  await clock('11 07:25')
  const page = await phone(undefined, { hasTouch: false, viewport: { width: 1100, height: 800 } })
  const { keyboard } = page

  /** Tabs to a control, and passes nothing on the way that cannot be seen. */
  async function reach(control: Locator, key = 'Tab') {
    await control.waitFor()
    for (let tabs = 0; tabs < MOST_TABS; tabs++) {
      if (await control.evaluate((it) => it === document.activeElement)) return
      await keyboard.press(key)
      const isCovered = await page.evaluate(
        () => document.activeElement?.closest('[aria-hidden=true]')?.textContent,
      )
      expect(isCovered).toBeUndefined()
    }
    throw new Error(`The keyboard never reached ${control}`)
  }
  async function press(control: Locator, key = 'Enter') {
    await reach(control)
    await keyboard.press(key)
  }
  async function type(label: string, text: string) {
    await reach(field(page, label))
    await keyboard.type(text)
  }
  const tab = (name: string) => page.getByRole('tab', { name })

  await type('E-mail', sam.email)
  await type('Password', PASSWORD)
  await keyboard.press('Enter')

  await test.step('A menu takes the focus, and gives it back', async () => {
    const menu = button(page, /^Change plans for School run, Tue/)
    await press(menu)
    await reach(button(page, 'Ann is off all day'))
    await keyboard.press('Escape')
    await expect(menu).toBeFocused()
    await keyboard.press('Space')
    await press(button(page, /^Ann is not riding/))
    await sees(page, 'Ann not riding')
  })

  await test.step('A form with choices, a switch, a time and a place', async () => {
    await press(tab('Groups'))
    await press(button(page, /^Hillside run/))
    // It comes after eight weeks of rides, so the short way there is backwards.
    await reach(button(page, 'Add trip'), 'Shift+Tab')
    await keyboard.press('Enter')
    await type('Trip name', 'Swimming')
    await press(choice(page, 'checkbox', 'Monday'), 'Space')
    await press(choice(page, 'radio', 'Must arrive'), 'Space')
    await type('Arrive by', '0500P')
    await press(button(page, /^Destination:/))
    await type('Address, place or town', 'bloomington il')
    await press(page.getByRole('dialog').getByRole('button', { name: /Bloomington, IL/ }))
    await type('Address or name', 'The pool')
    await press(button(page, 'Move the pin north'))
    await press(button(page, 'Use this place'))
    await press(choice(page, 'switch', 'Driver rotation'), 'Space')
    await press(button(page, 'Save trip'))
    await sees(page, 'Swimming')
  })

  await test.step('Chat', async () => {
    await press(tab('Chat'))
    await type('Message', 'On my way')
    await page.keyboard.press('Enter')
    await expect.poll(() => messagesOf(priya.group).at(-1)?.text).toBe('On my way')
    await press(button(page, 'Back'))
  })

  await test.step('The big button keeps the focus from stop to stop', async () => {
    await press(tab('Today'))
    await press(button(page, 'Open ride'))
    await press(button(page, 'Start ride'))
    await press(page.getByRole('dialog').getByRole('button', { name: 'Close' }))
    await reach(button(page, 'Picked up'))
    for (const done of ['Ann picked up', 'Ben picked up', 'Ann and Ben dropped off']) {
      await page.waitForTimeout(750)
      await keyboard.press('Enter')
      await sees(page, `Undo: ${done}`)
    }
    await press(button(page, 'End ride'))
    await seesNo(page, 'End ride')
  })
})
