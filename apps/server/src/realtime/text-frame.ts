const WHOLE_TEXT = 0x81
const [TWO_BYTE_LENGTH, EIGHT_BYTE_LENGTH] = [126, 127]

/** A WebSocket text message as a server sends it: RFC 6455, section 5.2. */
export function textFrame(...parts: Buffer[]): Buffer {
  const length = parts.reduce((sum, part) => sum + part.length, 0)
  const start = length < TWO_BYTE_LENGTH ? 2 : length < 2 ** 16 ? 4 : 10
  const frame = Buffer.allocUnsafe(start + length)
  frame[0] = WHOLE_TEXT
  frame[1] = start === 2 ? length : start === 4 ? TWO_BYTE_LENGTH : EIGHT_BYTE_LENGTH
  if (start === 4) frame.writeUInt16BE(length, 2)
  if (start === 10) frame.writeBigUInt64BE(BigInt(length), 2)
  parts.reduce((offset, part) => offset + part.copy(frame, offset), start)
  return frame
}
