import { setTimeout as sleep } from 'node:timers/promises'
import { seededRandom } from '@carpool/domain'
import { groupInput } from '@carpool/domain/testing'
import { expect, onTestFinished, test } from 'vitest'
import { serverForTest } from '../testing/stories'
import { JOB } from './engine'

test('racing writes, each sent twice, count once, and no read sees half of one', async () => {
  const server = await serverForTest()
  const {
    groupId,
    parents: [sam],
  } = await server.carpool(1)
  const groupIds = [groupId]
  while (groupIds.length < 3) groupIds.push(await sam.do('createGroup', groupInput(sam.family.id)))
  const peer = process.env.TEST_DATABASE_URL ? await server.startPeer() : undefined
  onTestFinished(() => peer?.stop())
  const random = seededRandom(1)
  const pick = (items) => items[Math.floor(random() * items.length)]
  const anyEngine = () => pick([server, peer ?? server]).services.engine
  const margins = (world) => groupIds.map((id) => world.group(id).info.marginMinutes)
  const sum = (numbers) => numbers.reduce((a, b) => a + b)
  const expected = await anyEngine().read(JOB, margins)

  async function moveMinutes(commandId) {
    const moves = pick([
      [1, -1, 0],
      [0, 2, -2],
      [-3, 0, 3],
    ])
    const fails = random() < 0.1
    const write = {
      actor: JOB,
      commandId,
      receipt: true,
      passing: random() < 0.2,
      rule(world) {
        for (const [index, move] of moves.entries()) {
          const info = move && world.group(groupIds[index]).info
          if (info) world.edit('groups', info, { marginMinutes: info.marginMinutes + move })
        }
        return {}
      },
      alongside: fails ? () => Promise.reject(new Error('no room')) : undefined,
    }
    const send = () => anyEngine().write(write)
    const outcomes = await Promise.allSettled([send(), sleep(pick([0, 5])).then(send)])
    expect(outcomes.filter(({ value }) => value?.updates)).toHaveLength(fails ? 0 : 1)
    if (!fails) for (const [index, move] of moves.entries()) expected[index] += move
    expect(sum(await anyEngine().read(JOB, margins))).toBe(sum(expected))
  }

  await Promise.all(
    Array.from({ length: 10 }, async (_, phone) => {
      for (let count = 0; count < 8; count++) await moveMinutes(`${phone}-${count}`)
    }),
  )
  await server.restart()
  expect(await server.services.engine.read(JOB, margins)).toEqual(expected)
})
