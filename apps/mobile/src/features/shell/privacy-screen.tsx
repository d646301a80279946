import type { ReactElement } from 'react'
import { Card, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Text } from '@/ui/text'

const SECTIONS: Record<string, string[]> = {
  'Where the car is': [
    "A driver's position is shared only between Start ride and End ride, and never later than three hours after departure.",
    "It goes to the families with a child in that car, the driver's family and the organisers. The server keeps the newest position in memory, and writes none to a database or a log.",
  ],
  'Who sees what': [
    'Everyone in a group sees its families, first names, schedule, chat and driving history.',
    "A home address goes to the families on the same ride and the organisers. A child's notes go to their own family and that ride's adults. Phone numbers, meeting points and a walking route's stops go to welcomed families.",
    "A guardian can send a link to one ride. A driver link shows that ride's stops and notes, and a follow link shows the sender's own children and the car. Both end with the ride.",
    "A child's two homes share their family names and which nights are whose. In a group that both have joined, each is a family on that child's rides.",
  ],
  'What is kept': [
    'Your account, family, groups, messages and completed rides stay until they are deleted. The inbox keeps your last 100 alerts.',
    'For each device that you sign in on, the server keeps its kind, such as Safari on iOS, and when it was used, until it is signed out or has gone 120 days unused. Your password and recovery codes are kept only as hashes. If you turn on two-step sign-in, its key is kept too.',
    'To limit guessing, a scrambled form of your network address is counted for a few hours at most. Whoever runs this server can read all that it stores.',
    'Deleting your account removes it and your messages at once. Groups keep the count of your drives under "Former family". Alerts that others have already had stay in their inboxes, and copies remain in backups until those expire, by default after 14 days. A guardian can download their family\'s data from Settings.',
  ],
  'Other companies': [
    'Whoever serves the map sees the area you look at: Apple or Google on a phone, and by default OpenFreeMap on the web.',
    "Alerts pass through Expo and Apple or Google, through your browser's push service, or by e-mail. They name children, but hold no address.",
    'If you put rides in your calendar, whoever holds that calendar gets their times and destinations, and the names of your children and their drivers.',
    'Apple or Google gets an address only when you tap to look it up on your phone, or when a driver opens that stop in their maps app.',
    'Address search and road times stay on this server, unless whoever runs it names a service for them. If crash reports are on, they say where the code failed and nothing else.',
  ],
  Credits: [
    'Towns are from GeoNames (CC BY 4.0). Streets and roads are © OpenStreetMap contributors (ODbL).',
  ],
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy" back="/">
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  )
}
