import { type AlertTopic, alertTopic, wantsAlert } from '@carpool/domain'
import type { ReactElement } from 'react'
import { act } from '@/data/commands'
import { useServerInfo } from '@/data/queries'
import { useUser } from '@/data/state'
import { notifications } from '@/platform/notifications'
import { Button } from '@/ui/button'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { ToggleRow } from '@/ui/toggle-row'
import { turnOnAlerts, usePush } from './push-registration'

const TOPICS: Record<AlertTopic, string> = {
  approaching: 'Driver on the way or nearly there',
  pickup: 'Pickups',
  dropoff: 'Drop-offs',
  absence: 'Absences and corrections',
  schedule: 'Changes and cancellations',
  driver: 'Swaps and rides with no driver',
  reminder: 'Reminders',
  people: 'Families joining and leaving',
}

const WHY_OFF = {
  unasked: undefined,
  granted:
    'This device could not be registered for push. It shows alerts only while the app is running.',
  denied: "Allow notifications for this app in your device's or browser's settings.",
  unsupported:
    'On an iPhone, add this page to the Home Screen first. Other browsers need an https address.',
}

export function AlertSettingsScreen(): ReactElement {
  const { info } = useUser()
  const { access = 'unasked', registered } = usePush()
  // With no connection, a device that may show alerts cannot tell whether it is registered.
  const isOff = access !== 'granted' || registered === false
  const canMail = useServerInfo()?.canMail

  return (
    <Screen title="Alerts" back="/settings">
      {registered ? (
        <Notice tone="done" icon="bell" title="This device gets alerts" />
      ) : (
        isOff && (
          <Notice icon="bellOff" title="Alerts are off on this device" body={WHY_OFF[access]}>
            {(access === 'unasked' || access === 'granted') && (
              <Button kind="quiet" label="Turn on alerts" onPress={turnOnAlerts} />
            )}
          </Notice>
        )
      )}
      <Section
        title="Tell me about"
        note="The inbox keeps them all. Between 9 at night and 7 in the morning, only what is urgent comes through."
      >
        <List>
          {alertTopic.options.map((topic) => (
            <ToggleRow
              key={topic}
              label={TOPICS[topic]}
              value={wantsAlert(info, { topic })}
              onChange={(on) => act('setAlertTopic', { topic, on })}
            />
          ))}
        </List>
      </Section>
      <List>
        {notifications.allowExactTimes && (
          <ListRow
            icon="clock"
            title="Reminders on the minute"
            detail="Android may put off the reminder to leave, unless you allow alarms for this app."
            onPress={notifications.allowExactTimes}
          />
        )}
        {canMail && (
          <ToggleRow
            label="By e-mail too"
            hint={info.email}
            value={info.emailAlerts}
            onChange={(emailAlerts) => act('setEmailAlerts', { emailAlerts })}
          />
        )}
      </List>
    </Screen>
  )
}
