import { counted, field, LIMITS, type Place, straightLineSeconds } from '@carpool/domain'
import type { ReactElement } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { IconButton } from '@/ui/button'
import { Stepper } from '@/ui/choices'
import { Submit, useZodForm } from '@/ui/form'
import { Row } from '@/ui/layout'
import { Card } from '@/ui/list'
import { goBack, Screen } from '@/ui/screen'
import { Text } from '@/ui/text'
import { PlaceField } from '../places/place-field'
import { StreetMap } from '../places/street-map'
import { inGroup } from '../shell/subjects'

const schema = z.object({
  stops: z.array(
    z.object({ id: field.id.optional(), place: field.chosenPlace, minute: z.number() }),
  ),
})

export const RouteScreen = inGroup(function Route({ group }): ReactElement {
  const back = `/groups/${group.id}`
  const { route, destination } = group.info
  const form = useZodForm(schema, { stops: route }, async ({ stops }) => {
    const failure = await orFault(client.send('setRoute', { groupId: group.id, stops }), () =>
      goBack(back),
    )
    return failure && { message: failure.message }
  })
  const { value: stops, onChange: setStops } = form.bind('stops')
  const last = stops.at(-1)

  function add(place: Place): void {
    const minute = last
      ? last.minute + 1 + Math.ceil(straightLineSeconds(last.place, place, 'foot') / 60)
      : 0
    setStops([...stops, { place, minute }])
  }

  return (
    <Screen
      title="Walking route"
      subtitle={group.info.name}
      back={back}
      footer={<Submit form={form} label="Save route" />}
    >
      <Text ink="secondary">
        Add the stops from the farthest to the nearest. Each child joins at one. With none, the walk
        goes door to door.
      </Text>
      {last && (
        <StreetMap
          height={200}
          description={`A route of ${counted(stops.length, 'stop')} to ${destination.label}`}
          route={[...stops.map(({ place }) => place), destination]}
          stops={[
            ...stops.map(({ place }, index) => ({
              id: `${index}`,
              point: place,
              mark: index + 1,
            })),
            { id: 'end', point: destination, mark: 'flag' },
          ]}
        />
      )}
      {stops.map((stop, index) => (
        <Card key={`${stop.place.lat} ${stop.place.lng} ${stop.id}`}>
          <Row>
            <Text variant="strong" style={{ flex: 1 }}>{`${index + 1}. ${stop.place.label}`}</Text>
            <IconButton
              label={`Remove ${stop.place.label}`}
              icon="close"
              onPress={() => setStops(stops.filter((it) => it !== stop))}
            />
          </Row>
          {index > 0 && (
            <Stepper
              label={`Time at stop ${index + 1}`}
              min={1}
              max={120}
              describe={(minutes) => `${minutes} min after the first`}
              {...form.bind(`stops.${index}.minute`)}
            />
          )}
        </Card>
      ))}
      {stops.length < LIMITS.routeStops && (
        <PlaceField
          label="Add a stop"
          value={null}
          near={last?.place ?? destination}
          onChange={add}
        />
      )}
    </Screen>
  )
})
