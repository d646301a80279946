import { expect, test } from 'vitest'
import { TravelTimesCache } from './travel-times'

const route = (...lats) => lats.map((lat) => ({ lat, lng: 0 }))

function cacheOn(answer = (points) => points.map(() => points.map(() => 60))) {
  const log = []
  const cache = new TravelTimesCache({
    hasRoads: true,
    async matrix(points) {
      log.push(points.map(({ lat }) => lat).join(''))
      await new Promise(setImmediate)
      return answer(points)
    },
  })
  cache.onAnswer = async (groupId) => void log.push(groupId)
  const source = (groupId, ...lats) => cache.lookUp(route(...lats), 'car', groupId).source
  return { cache, log, source }
}

test("a group's many routes do not queue ahead of another's, and it is planned again once", async () => {
  const { cache, log, source } = cacheOn()
  for (const door of [1, 2, 3, 4]) source('team', 0, door)
  source('team', 4, 0)
  expect(source('pair', 8, 9)).toBe('awaited')
  await cache.idle()
  expect(log.filter((it) => it !== 'pair')).toEqual(['01', '89', '02', '03', '04', 'team'])
  expect(log.indexOf('pair')).toBeLessThan(log.indexOf('04'))
  expect([source('team', 4, 0), source('pair', 8, 9)]).toEqual(['roads', 'roads'])
})

test.each([
  ['A refusal fails one route', new Error(), ['fallback', 'roads']],
  ['A silence fails them all', new DOMException('', 'TimeoutError'), ['fallback', 'fallback']],
])('%s', async (_, error, sources) => {
  const { cache, source } = cacheOn((points) =>
    points[1].lat === 1 ? Promise.reject(error) : points.map(() => [60, 60]),
  )
  const lookUp = () => [1, 2].map((door) => source('team', 0, door))
  lookUp()
  await cache.idle()
  expect(lookUp()).toEqual(sources)
})
