import { expect, test } from 'vitest'
import { pointFromText } from '.'

test.each([
  '40.7125, -73.75',
  ' (40.7125 −73.75) ',
  `40°42'45"N 73°45'00"W`,
  'geo:40.7125,-73.75?z=17',
  'https://maps.apple.com/?ll=40.7125,-73.75&q=Home',
  'https://www.google.com/maps/search/?api=1&query=40.7125%2C-73.75',
  'https://www.google.com/maps/place/Home/@40.1,-73.1,17z/data=!3d40.7125!4d-73.75',
  'https://www.openstreetmap.org/?mlat=40.7125&mlon=-73.75#map=17/40.1/-73.1',
])('%s holds a point', (text) => {
  const { lat, lng } = pointFromText(text)
  expect([lat, lng]).toEqual([expect.closeTo(40.7125, 6), -73.75])
})

test.each(['89-12 212 St', '12, 14', '95.5, 10.5', 'https://maps.app.goo.gl/abc'])(
  '%s holds none',
  (text) => {
    expect(pointFromText(text)).toBeUndefined()
  },
)
