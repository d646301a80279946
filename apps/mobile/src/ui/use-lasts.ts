import { useEffect, useState } from 'react'

const LONG_WAIT_MS = 2000

/** Whether something has been so for a while. A wait that is soon over needs no words. */
export function useLasts(isSo: boolean, ms = LONG_WAIT_MS): boolean {
  const [lasted, setLasted] = useState(false)
  useEffect(() => {
    if (!isSo) return setLasted(false)
    const timer = setTimeout(setLasted, ms, true)
    return () => clearTimeout(timer)
  }, [isSo, ms])
  return isSo && lasted
}
