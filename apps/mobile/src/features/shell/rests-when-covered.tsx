import { type ReactElement, type ReactNode, useMemo } from 'react'
import { ScreenFocus } from '@/data/state'

interface Navigation {
  isFocused(): boolean
  getParent(): Navigation | undefined
  addListener(
    type: 'focus' | 'transitionStart',
    listener: (event: { type: string; data?: { closing: boolean } }) => void,
  ): () => void
}

/** A swipe back shows a screen well before it has the focus. A tab hears of that through its parent. */
function onReveal(screen: Navigation, listener: () => void): () => void {
  const stops = [
    screen.addListener('focus', listener),
    ...[screen, screen.getParent()].map((it) =>
      it?.addListener('transitionStart', ({ data }) => data?.closing === false && listener()),
    ),
  ]
  return () => {
    for (const stop of stops) stop?.()
  }
}

export function RestsWhenCovered({
  navigation,
  children,
}: {
  navigation: Navigation
  children: ReactNode
}): ReactElement {
  const focus = useMemo(
    () => ({
      isFocused: () => navigation.isFocused(),
      onReveal: (listener: () => void) => onReveal(navigation, listener),
    }),
    [navigation],
  )
  return <ScreenFocus value={focus}>{children}</ScreenFocus>
}
