import { type Point, point } from './place'

const NUMBER = String.raw`([-+]?\d{1,3}\.\d+)`
const PAIR = String.raw`${NUMBER}\s*,[\s+]*${NUMBER}`

/** In order of trust: a link's own pin comes before the centre of its view. */
const PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|ll|daddr|destination|coordinate)=(?:loc:)?${PAIR}`,
  `(?:geo:|/place/|/search/|@)${PAIR}`,
  String.raw`map=\d+/${NUMBER}/${NUMBER}`,
  String.raw`^\(?${NUMBER}\s*[,;\s]\s*${NUMBER}\)?$`,
].map((pattern) => new RegExp(pattern))

const DEGREES = String.raw`(\d{1,3}(?:\.\d+)?)°\s*(?:(\d+(?:\.\d+)?)['′]\s*)?(?:(\d+(?:\.\d+)?)["″]\s*)?`
const COMPASS = new RegExp(String.raw`^${DEGREES}([NS])[,\s]+${DEGREES}([EW])$`, 'i')

function fromCompass([degrees, minutes = '0', seconds = '0', side]: (
  | string
  | undefined
)[]): number {
  return (
    (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600) *
    (/[SW]/i.test(side ?? '') ? -1 : 1)
  )
}

/** The point in pasted coordinates, or in a maps link that holds them. */
export function pointFromText(pasted: string): Point | undefined {
  const text = pasted.trim().replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/−/g, '-')
  const compass = text.match(COMPASS)
  if (compass)
    return point.safeParse({
      lat: fromCompass(compass.slice(1, 5)),
      lng: fromCompass(compass.slice(5)),
    }).data
  const match = PATTERNS.map((pattern) => text.match(pattern)).find(Boolean)
  return match ? point.safeParse({ lat: Number(match[1]), lng: Number(match[2]) }).data : undefined
}
