import type { Failure } from '@carpool/client'
import { CODE_NEEDED } from '@carpool/contract'
import { type ReactElement, useState } from 'react'
import { Button } from '@/ui/button'
import type { Bound } from '@/ui/field'
import { TextField } from '@/ui/text-field'

interface CodeRequest {
  isAsked: boolean
  /** Passes on a form's failure, except the first request for a code, which is nobody's mistake. */
  heed(outcome: Promise<Failure | undefined>): Promise<Failure | undefined>
}

/** A form shows its code field only once the server asks, so most parents never meet it. */
export function useCodeRequest(): CodeRequest {
  const [isAsked, setAsked] = useState(false)
  return {
    isAsked,
    async heed(outcome): Promise<Failure | undefined> {
      const failure = await outcome
      if (isAsked || failure?.code !== CODE_NEEDED) return failure
      setAsked(true)
      return undefined
    },
  }
}

export function CodeField({
  value = '',
  ...props
}: Bound<string | undefined> & { autoFocus?: boolean; onSubmitEditing(): unknown }): ReactElement {
  const [isRecovery, setRecovery] = useState(false)
  return (
    <>
      <TextField
        key={String(isRecovery)}
        label={isRecovery ? 'Recovery code' : 'Code'}
        hint={
          isRecovery
            ? 'Each works once. If you have lost them, ask whoever runs this server.'
            : 'The six digits in your authenticator app.'
        }
        inputMode={isRecovery ? 'text' : 'numeric'}
        autoComplete="one-time-code"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        {...props}
      />
      <Button
        kind="quiet"
        label={isRecovery ? 'Use my authenticator app' : 'Use a recovery code'}
        onPress={() => setRecovery(!isRecovery)}
      />
    </>
  )
}
