import { field, type Place, type Point } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { moved } from '@/platform/map/framing'
import { Button, IconButton } from '@/ui/button'
import { Row } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { Detail } from '@/ui/text'
import { TextField } from '@/ui/text-field'
import { StreetMap } from './street-map'

const NUDGE_METRES = 20
const NUDGES = [
  ['west', 'left', 0, -1],
  ['north', 'up', 1, 0],
  ['south', 'down', -1, 0],
  ['east', 'right', 0, 1],
] as const

export interface Draft {
  label: string
  centre: Point
  /** How much of the map to show. */
  metres: number
  /** False for the middle of a town or a street, which is nobody's door. */
  placed: boolean
}

export function PinStep({
  draft,
  onDone,
  onBack,
}: {
  draft: Draft
  onDone(place: Place): void
  onBack(): void
}): ReactElement {
  const [pin, setPin] = useState(draft.placed ? draft.centre : undefined)
  const [label, setLabel] = useState(draft.label)
  const [tried, setTried] = useState(false)
  const place = field.chosenPlace.safeParse({ ...(pin ?? draft.centre), label })

  return (
    <>
      <StreetMap
        height={240}
        description={
          pin ? `A pin at ${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : 'A map with no pin yet'
        }
        stops={pin ? [{ id: 'pin', point: pin, mark: 'pin', tone: 'action' }] : []}
        focus={draft}
        onPick={setPin}
      />
      <Row gap={0} wrap>
        <Detail style={{ flexGrow: 1, flexBasis: 100 }}>
          {pin ? 'Tap to move the pin.' : 'Tap the map at the door.'}
        </Detail>
        <Row gap={0}>
          {NUDGES.map(([way, icon, north, east]) => (
            <IconButton
              key={way}
              label={`Move the pin ${way}`}
              icon={icon}
              onPress={() =>
                setPin(moved(pin ?? draft.centre, north * NUDGE_METRES, east * NUDGE_METRES))
              }
            />
          ))}
        </Row>
      </Row>
      <TextField
        label="Address or name"
        hint="As a driver should read it."
        value={label}
        onChange={setLabel}
        error={tried ? place.error?.issues[0]?.message : undefined}
      />
      {tried && !pin && <Notice tone="danger" title="Tap the map to place the pin first." />}
      <Button
        label="Use this place"
        onPress={() => (pin && place.data ? onDone(place.data) : setTried(true))}
      />
      <Button kind="quiet" label="Search again" onPress={onBack} />
    </>
  )
}
