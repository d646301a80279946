import type { ReactElement, ReactNode } from 'react'
import { create } from 'zustand'
import { Button } from './button'
import type { IconName } from './icon'
import { Row } from './layout'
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
  /** A second way to take this choice. The two are then buttons, and `detail` labels the first. */
  also?: { label: string; spoken: string; value: Value }
}

function ChoiceRow<Value>({
  choice: { value, label, also, ...looks },
  reply,
}: {
  choice: Choice<Value>
  reply(value: Value): void
}): ReactElement {
  if (!also) return <ListRow isAnswer title={label} {...looks} onPress={() => reply(value)} />
  const { icon, detail = '' } = looks
  const ways = [{ value, label: detail, spoken: `${label}: ${detail}` }, also]
  return (
    <ListRow title={label} icon={icon}>
      <Row wrap style={{ paddingTop: 6 }}>
        {ways.map((way) => (
          <Button key={way.label} grow kind="secondary" {...way} onPress={() => reply(way.value)} />
        ))}
      </Row>
    </ListRow>
  )
}

export function choose<Value>(
  title: string,
  choices: Choice<Value>[],
  body?: string,
): Promise<Value | undefined> {
  return ask<Value>(title, body, (reply) => (
    <List>
      {choices.map((choice, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: the list never changes, and labels can repeat
        <ChoiceRow key={index} choice={choice} reply={reply} />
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
