import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

// A device may refuse either of these, and the ride goes on without them.

export function keepAwake(): () => void {
  const active = activateKeepAwakeAsync('drive')
  active.catch(() => {})
  return () => void active.then(() => deactivateKeepAwake('drive')).catch(() => {})
}

export function tick(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {})
}
