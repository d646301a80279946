import { z } from 'zod'
import { password, proof, renewal } from './auth'
import { endpoint } from './endpoint'

// Not in the index, so that only the screen that needs these downloads them.
export const SECOND_FACTOR = {
  show: endpoint({
    method: 'GET',
    path: '/auth/second-factor',
    summary: 'Whether signing in needs a code from an authenticator app',
    input: z.void(),
    output: z.object({ isOn: z.boolean(), recoveryCodesLeft: z.number() }),
  }),
  begin: endpoint({
    method: 'POST',
    path: '/auth/second-factor/begin',
    summary: 'Make a key for an authenticator app. It counts for nothing until it is turned on',
    input: z.unknown(),
    output: z.object({ key: z.string(), link: z.string() }),
  }),
  turnOn: endpoint({
    method: 'POST',
    path: '/auth/second-factor/on',
    summary: 'Require codes from that key, which ends every other sign-in and renews this one',
    input: z.object({
      code: z.string('Enter the code.').trim().min(1, 'Enter the code.').max(100),
      password,
    }),
    output: renewal.extend({ recoveryCodes: z.array(z.string()) }),
  }),
  turnOff: endpoint({
    method: 'POST',
    path: '/auth/second-factor/off',
    summary: 'Stop requiring codes, which ends every other sign-in and renews this one',
    input: proof,
    output: renewal,
  }),
}
