import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useClient } from '@/data/state'
import { Awaited } from '@/ui/states'

/** Stands in for what the device does not have yet. */
export function CatchingUp(): ReactElement {
  const trouble = useClient((state) => state.trouble)
  return <Awaited query={{ error: trouble, refetch: () => client.resume() }} />
}
