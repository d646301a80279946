import type { ReactElement, ReactNode } from 'react'
import { useIsCramped } from './cramped'
import { Icon, type IconName } from './icon'
import { Row, Stack } from './layout'
import { Text } from './text'
import { RADIUS, type Tone, useTheme } from './theme'

interface Props {
  title: string
  body?: string
  tone?: Tone
  icon?: IconName
  /** What to do about it. */
  children?: ReactNode
}

export function Notice({ title, body, tone = 'attention', icon, children }: Props): ReactElement {
  const isWarning = tone === 'attention' || tone === 'danger'
  const cramped = useIsCramped()
  return (
    <Stack
      gap={4}
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ backgroundColor: useTheme().wash[tone], borderRadius: RADIUS, padding: 12 }}
    >
      <Row gap={10} style={{ alignItems: 'flex-start' }}>
        {!cramped && <Icon name={icon ?? (isWarning ? 'warning' : 'info')} ink={tone} />}
        <Stack gap={2} grow>
          <Text variant="label" ink={tone}>
            {title}
          </Text>
          {body ? <Text variant="detail">{body}</Text> : null}
        </Stack>
      </Row>
      {children ? (
        <Row wrap style={{ marginLeft: cramped ? -8 : 22 }}>
          {children}
        </Row>
      ) : null}
    </Stack>
  )
}
