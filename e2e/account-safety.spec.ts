import { PASSWORD } from '@carpool/server/testing'
import { TOTP } from 'otpauth'
import { createResetLink } from '../apps/server/src/features/auth/reset-link'
import { expect, field, fill, sees, seesNo, tab, tap, test } from './fixtures'

test('a parent turns on two-step sign-in, uses it, signs a lost device out and turns it off', async ({
  server,
  phone,
}) => {
  const {
    parents: [sam],
  } = await server.carpool(1)
  const page = await phone(sam)
  await tab(page, 'Settings')
  await tap(page, 'Two-step sign-in')
  await tap(page, 'Set it up')
  const secret = (await page.getByTestId('key').innerText()).replaceAll(' ', '')
  function nextCode() {
    server.clock.set(server.clock.now() + 30_000)
    return new TOTP({ secret }).generate({ timestamp: server.clock.now() })
  }
  await fill(page, 'Code', nextCode())
  await fill(page, 'Password', PASSWORD)
  await tap(page, 'Turn on')
  await sees(page, 'Two-step sign-in is on')
  const recoveryCodes = await page.getByTestId('recovery-code').allInnerTexts()
  await tap(page, "I've kept them safe")

  const laptop = await phone()
  await fill(laptop, 'E-mail', sam.email)
  await fill(laptop, 'Password', PASSWORD)
  await seesNo(laptop, 'Use a recovery code')
  await tap(laptop, 'Sign in')
  await expect(field(laptop, 'Code')).toBeFocused()
  await fill(laptop, 'Code', nextCode())
  await tap(laptop, 'Sign in')
  await expect(laptop.getByRole('tab', { name: 'Today' })).toBeVisible()

  await tap(page, 'Signed-in devices')
  await tap(page, /^Sign out Chrome on /)
  await fill(page, 'Password', PASSWORD)
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await sees(page, "You aren't signed in anywhere else.")
  await sees(laptop, 'You were signed out')

  await laptop.goto(await createResetLink(server.services.db, sam.email, '', server.clock.now()))
  await fill(laptop, 'New password', 'quiet otter parade')
  await tap(laptop, 'Save and sign in')
  await tap(laptop, 'Use a recovery code')
  await fill(laptop, 'Recovery code', recoveryCodes[0])
  await tap(laptop, 'Save and sign in')
  await tab(laptop, 'Settings')

  await tap(laptop, 'Change password')
  await fill(laptop, 'Current password', 'quiet otter parade')
  await fill(laptop, 'New password', PASSWORD)
  await tap(laptop, 'Change password')
  await fill(laptop, 'Code', nextCode())
  await tap(laptop, 'Change password')

  await tap(laptop, 'Two-step sign-in')
  await sees(laptop, 'On, with 7 recovery codes left')
  await fill(laptop, 'Password', PASSWORD)
  await fill(laptop, 'Code', nextCode())
  await tap(laptop, 'Turn off')
  await tap(laptop, 'Two-step sign-in')
  await sees(laptop, 'Add a second lock')
})
