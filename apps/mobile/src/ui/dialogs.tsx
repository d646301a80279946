import type { ReactElement, ReactNode } from 'react'
import { create } from 'zustand'
import { Button } from './button'
import type { IconName } from './icon'
import { List, ListRow } from './list'
import { Sheet } from './sheet'
import { Text } from './text'
import type { Tone } from './theme'

// These stand in for Alert.alert, which does nothing on the web.
interface Dialog {
  title: string
  body?: string
  controls: ReactNode
  dismiss(): void
}

const useDialog = create<{ dialog?: Dialog }>(() => ({}))

function ask<Answer>(
  title: string,
  body: string | undefined,
  controls: (answer: (value?: Answer) => void) => ReactNode,
): Promise<Answer | undefined> {
  useDialog.getState().dialog?.dismiss()
  return new Promise((resolve) => {
    function answer(value?: Answer): void {
      useDialog.setState({ dialog: undefined })
      resolve(value)
    }
    useDialog.setState({
      dialog: { title, body, controls: controls(answer), dismiss: () => answer() },
    })
  })
}

export async function confirm(question: {
  title: string
  body?: string
  yes: string
  no?: string
  danger?: boolean
}): Promise<boolean> {
  const { title, body, yes, no = 'Not now', danger } = question
  const answer = await ask<true>(title, body, (reply) => (
    <>
      <Button label={yes} kind={danger ? 'danger' : 'primary'} onPress={() => reply(true)} />
      <Button label={no} kind="quiet" onPress={() => reply()} />
    </>
  ))
  return answer === true
}

export interface Choice<Value> {
  value: Value
  label: string
  detail?: string
  icon?: IconName
  tone?: Tone
  /** A variant of this choice, as a button on its row. */
  beside?: { label: string; spoken: string; value: Value }
}

export function choose<Value>(
  title: string,
  choices: Choice<Value>[],
  body?: string,
): Promise<Value | undefined> {
  return ask<Value>(title, body, (reply) => (
    <List>
      {choices.map(({ value, label, beside, ...looks }, index) => (
        <ListRow
          // biome-ignore lint/suspicious/noArrayIndexKey: the list never changes, and labels can repeat
          key={index}
          isAnswer
          title={label}
          {...looks}
          trailing={
            beside && <Button kind="secondary" {...beside} onPress={() => reply(beside.value)} />
          }
          onPress={() => reply(value)}
        />
      ))}
    </List>
  ))
}

/** A menu. Entries that are false are left out. */
export async function offer(
  title: string,
  actions: (Choice<() => unknown> | false)[],
  body?: string,
): Promise<void> {
  const chosen = await choose(
    title,
    actions.filter((action) => action !== false),
    body,
  )
  await chosen?.()
}

export function Dialogs(): ReactElement | null {
  const { dialog } = useDialog()
  if (!dialog) return null
  return (
    <Sheet title={dialog.title} onClose={dialog.dismiss}>
      {dialog.body ? <Text ink="secondary">{dialog.body}</Text> : null}
      {dialog.controls}
    </Sheet>
  )
}
