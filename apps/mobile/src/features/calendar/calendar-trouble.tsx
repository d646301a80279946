import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { Notice } from '@/ui/notice'
import { useCalendarChoice } from './calendar-sync'

export function CalendarTrouble({ inSettings }: { inSettings?: boolean }): ReactElement | null {
  const { calendarId, trouble } = useCalendarChoice()
  if (!trouble) return null
  return (
    <Notice
      icon="dayOff"
      title={calendarId ? 'Your calendar is out of date' : 'Calendar sync is off'}
      body={trouble}
    >
      {!inSettings && (
        <Button
          kind="quiet"
          label="Calendar settings"
          onPress={() => router.push('/settings/calendar')}
        />
      )}
    </Notice>
  )
}
