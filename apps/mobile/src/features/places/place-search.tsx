import { PLACE_SEARCH } from '@carpool/contract'
import { type Place, type PlaceMatch, type Point, pointFromText } from '@carpool/domain'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect, useState } from 'react'
import { client } from '@/data/client'
import { unwrap } from '@/data/queries'
import { location } from '@/platform/location'
import type { IconName } from '@/ui/icon'
import { List, ListRow } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Awaited } from '@/ui/states'
import { Detail } from '@/ui/text'
import { TextBox } from '@/ui/text-field'
import { useLasts } from '@/ui/use-lasts'
import type { Draft } from './pin-step'

const TYPING_PAUSE_MS = 150
const SLOW_SEARCH_MS = 700
const DOOR_VIEW_METRES = 400
const ROUGH_VIEW_METRES = { street: 800, town: 4000 }
const OTHER_WAYS = 'Search for your town and place a pin, or paste coordinates or a maps link.'
const KINDS: Record<PlaceMatch['kind'], { icon: IconName; detail: string }> = {
  address: { icon: 'home', detail: 'Address' },
  place: { icon: 'flag', detail: 'Place' },
  street: { icon: 'pin', detail: 'Street: then place a pin' },
  town: { icon: 'pin', detail: 'Town: then place a pin' },
}

interface Props {
  text: string
  onText(text: string): void
  near?: Point
  onFound(place: Place): void
  onDraft(draft: Draft): void
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, text)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}

export function PlaceSearch({ text, onText, near, onFound, onDraft }: Props): ReactElement {
  const [trouble, setTrouble] = useState<string>()
  const [locating, setLocating] = useState(false)
  const pasted = pointFromText(text)
  const query = useSettled(text.trim().slice(0, 200))
  const searching = query.length > 1 && !pasted
  const bias = near && { lat: near.lat, lng: near.lng }
  const results = useQuery({
    queryKey: ['places', query, bias],
    queryFn: () => unwrap(client.call(PLACE_SEARCH, { text: query, near: bias })),
    enabled: searching,
    placeholderData: keepPreviousData,
  })
  const isSlow = useLasts(results.isFetching, SLOW_SEARCH_MS)
  const isNotFound = searching && results.data?.length === 0 && !isSlow
  const label = pasted ? '' : text.trim()

  function choose(match: PlaceMatch): void {
    if (match.kind === 'address' || match.kind === 'place') onFound(match)
    else
      onDraft({
        label: /\d/.test(label) ? label : '',
        centre: match,
        metres: ROUGH_VIEW_METRES[match.kind],
        placed: false,
      })
  }

  async function tryToFind(finding: Promise<Point | undefined>, otherwise: string): Promise<void> {
    setLocating(true)
    const centre = await finding.catch(() => undefined)
    setLocating(false)
    if (centre) onDraft({ label, centre, metres: DOOR_VIEW_METRES, placed: true })
    else setTrouble(otherwise)
  }

  return (
    <>
      <TextBox
        label="Address, place or town"
        placeholder="Address, place or town"
        autoFocus
        autoCorrect={false}
        value={text}
        onChange={onText}
      />
      {locating ? (
        <Notice tone="secondary" icon="locate" title="Finding the spot…" />
      ) : (
        trouble && <Notice title={trouble} />
      )}
      {searching && (results.error || isSlow) && (
        <Awaited query={{ error: results.error, refetch: results.refetch }} />
      )}
      {isNotFound && <Notice tone="secondary" icon="search" title="Not found" body={OTHER_WAYS} />}
      <List>
        {pasted && (
          <ListRow
            icon="pin"
            title="Use these coordinates"
            onPress={() =>
              onDraft({ label, centre: pasted, metres: DOOR_VIEW_METRES, placed: true })
            }
          />
        )}
        {searching &&
          results.data?.map((match) => (
            <ListRow
              key={`${match.label} ${match.lat}`}
              {...KINDS[match.kind]}
              title={match.label}
              onPress={() => choose(match)}
            />
          ))}
      </List>
      <List>
        <ListRow
          icon="locate"
          title="Use my current location"
          onPress={() =>
            tryToFind(
              location.current(),
              "Couldn't get your exact location. Search for your town and place a pin.",
            )
          }
        />
        {location.geocode && searching && (
          <ListRow
            icon="search"
            title="Look it up on this phone"
            detail="Sends the address to Apple or Google"
            onPress={() =>
              tryToFind(
                Promise.resolve(location.geocode?.(text)),
                "The phone couldn't find that address.",
              )
            }
          />
        )}
        {near && (
          <ListRow
            icon="pin"
            title="Place a pin nearby"
            onPress={() =>
              onDraft({ label, centre: near, metres: ROUGH_VIEW_METRES.town, placed: false })
            }
          />
        )}
      </List>
      {!isNotFound && <Detail>{`Not listed? ${OTHER_WAYS}`}</Detail>}
    </>
  )
}
