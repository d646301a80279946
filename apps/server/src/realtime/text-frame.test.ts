import { expect, test } from 'vitest'
import { Receiver } from 'ws'
import { textFrame } from './text-frame'

test.each([0, 125, 126, 65_535, 65_536])('a client reads a frame of %i bytes', (bytes) => {
  const text = 'é'.repeat(bytes / 2) + 'a'.repeat(bytes % 2)
  const heard = []
  const receiver = new Receiver().on('message', (data, isBinary) =>
    heard.push([`${data}`, isBinary]),
  )
  receiver.write(textFrame(Buffer.from(text)))
  expect(heard).toEqual([[text, false]])
})
