import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useServerInfo } from '@/data/queries'
import { useUser } from '@/data/state'
import { Button } from '@/ui/button'
import { Notice } from '@/ui/notice'
import { turnOnAlerts, usePush } from './push-registration'

export function ReachWarning(): ReactElement | null {
  const { access, devices } = usePush()
  const { emailAlerts } = useUser().info
  const byMail = useServerInfo()?.canMail && emailAlerts
  if (devices !== 0 || byMail) return null
  return (
    <Notice
      icon="bellOff"
      title="Alerts can't reach you"
      body="With the app closed, none of your devices would tell you of a pickup or a change."
    >
      {access === 'unasked' ? (
        <Button kind="quiet" label="Turn on alerts" onPress={turnOnAlerts} />
      ) : (
        <Button
          kind="quiet"
          label="Set up alerts"
          onPress={() => router.push('/settings/alerts')}
        />
      )}
    </Notice>
  )
}
