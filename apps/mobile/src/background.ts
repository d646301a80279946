import { selectGroups, selectUser } from '@carpool/client'
import { client, startClient } from '@/data/client'
import { scheduleReminders } from '@/features/alerts/use-device-alerts'
import { chooseCalendar, syncCalendar } from '@/features/calendar/calendar-sync'
import { reportFixes, superviseSharing } from '@/features/drive/sharing'
import { location } from '@/platform/location'
import { builtInDsn, reportError, startMonitoring } from '@/platform/monitoring'
import { notifications } from '@/platform/notifications'

// What has to work with no screen: it runs as the app loads, even when a phone starts it unseen.

startMonitoring(builtInDsn)
location.handleFixes(reportFixes, reportError)
superviseSharing(reportError)

notifications.handlePushes(async () => {
  await startClient()
  await client.resume()
  const state = client.store.getState()
  const user = selectUser(state)
  await Promise.all([syncCalendar(), user && scheduleReminders(selectGroups(state), user)])
})

// Nothing of one person's rides may stay on a device that the next person will use.
client.store.subscribe(({ phase }, before) => {
  if (phase !== 'signed_out' || before.phase !== 'signed_in') return
  notifications.clear().catch(reportError)
  void chooseCalendar(undefined)
})
