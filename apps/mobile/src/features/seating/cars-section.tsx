import { type AgendaItem, agendaItem, ridersIn, unseatedOn } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useScreenfulFirst } from '@/ui/below-the-fold'
import { Chip } from '@/ui/chip'
import { Row } from '@/ui/layout'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { crewNames, riderNames, rideStatus } from '../rides/ride-words'
import { CarsMap } from './cars-map'
import { seatedLine } from './seating-status'

/** The cars of a trip that has several. The rest of the screen is about the one chosen here. */
export function CarsSection({ item, now }: { item: AgendaItem; now: number }): ReactElement | null {
  const { group, viewer, occurrence } = item
  const cars = occurrence.rides.map(({ id }) => agendaItem(group, viewer, occurrence, id))
  const listed = useScreenfulFirst(cars, 5)
  if (cars.length < 2) return null
  const unseated = unseatedOn(occurrence)

  return (
    <Section title={seatedLine(occurrence)}>
      {unseated.length > 0 && (
        <Notice
          title={`No seat yet for ${riderNames(item, unseated)}`}
          body="Choose a car that has no driver to take it."
        />
      )}
      <CarsMap cars={cars} now={now} />
      <List>
        {listed.map((car, index) => (
          <ListRow
            key={car.ride.id}
            title={`Car ${index + 1}: ${crewNames(car) || 'nobody yet'}`}
            detail={riderNames(item, ridersIn(occurrence, car.ride))}
            isAnswer
            onPress={() => router.setParams({ ride: car.ride.id })}
          >
            <Row wrap style={{ paddingTop: 2 }}>
              <Chip {...rideStatus(car, now)} />
              {car.ride === item.ride && <Chip tone="action" icon="info" label="Shown below" />}
            </Row>
          </ListRow>
        ))}
      </List>
    </Section>
  )
}
