import { createReadStream } from 'node:fs'
import { OSMTransform } from 'osm-pbf-parser-node'
import { OperatorError } from '../../config'

export type OsmItem = { id: number; tags?: Record<string, string> } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
  | { type?: undefined }
)

/** The parser throws from inside its stream, where nothing could catch it, so it is fed by hand. */
export async function* readOsmFile(
  file: string,
  onBytes: (count: number) => void,
): AsyncGenerator<OsmItem[]> {
  const parser = new OSMTransform(
    { withTags: true },
    { readableHighWaterMark: Number.MAX_SAFE_INTEGER },
  )
  const damaged = new OperatorError(`${file} is cut off or damaged. Download it again.`)
  let begun = false
  for await (const chunk of createReadStream(file) as AsyncIterable<Buffer>) {
    if (!begun && !chunk.subarray(0, 32).includes('OSMHeader')) break
    begun = true
    try {
      parser._transform(chunk, 'binary', () => {})
    } catch {
      throw damaged
    }
    for (let items = parser.read(); items; items = parser.read()) yield items
    onBytes(chunk.length)
  }
  if (!begun)
    throw new OperatorError(
      `${file} is not an OpenStreetMap extract. It should be an .osm.pbf file.`,
    )
  try {
    parser._flush(() => {})
  } catch {
    throw damaged
  }
}
