import { expect, test } from 'vitest'
import { refuseGuessable } from './passwords'

const ZOE = { displayName: 'Zoë Okafor-Lindqvist (a+)', email: 'zokafor@example.com' }
const refusalOf = (password) =>
  refuseGuessable(password, 'password', ZOE, 'https://rides.hillsidepta.org')

test.each([
  'Carpool2027!',
  'C@rp00l Organizer',
  'carpool qwertyuiop',
  'schoolrun1',
  'ZoëOkafor1985',
  'lindqvist family',
  'zokafor@example.com',
  'HillsidePTA#1',
])('%s leans on words that a guesser would try first', async (password) => {
  expect((await refusalOf(password)).message).toMatch(/too close/)
})

test.each(['my carpool has seven otters', 'k3#vQ9zx', 'a b c d 9', '雨の日は傘を二本持つ'])(
  '%s is taken',
  async (password) => {
    expect(await refusalOf(password)).toBeUndefined()
  },
)
