import { type ReactElement, type ReactNode, useContext } from 'react'
import { ActivityIndicator, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { Button } from './button'
import { useIsCramped } from './cramped'
import { Icon, type IconName } from './icon'
import { Stack } from './layout'
import { Notice } from './notice'
import { Detail, OnSolid, Text, useInk } from './text'
import { useTheme } from './theme'
import { useLasts } from './use-lasts'

/** A route that winds past two stops to whatever the screen is about. It gives way to large text. */
export function RouteDrawing({ icon }: { icon: IconName }): ReactElement | null {
  const { action, ground } = useTheme()
  const onSolid = useContext(OnSolid)
  const line = useInk('action')
  if (useIsCramped()) return null
  const stop = { r: 9, fill: onSolid ? action : ground, stroke: line, strokeWidth: 5 }
  return (
    <View aria-hidden style={{ width: 220, height: 112, alignSelf: 'center' }}>
      <Svg width={220} height={112}>
        <Circle cx={168} cy={46} r={44} fill={line} opacity={0.15} />
        <Path
          d="M12 96 H58 Q76 96 76 78 V64 Q76 46 94 46 H140"
          stroke={line}
          strokeWidth={6}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={14} cy={96} {...stop} />
        <Circle cx={76} cy={70} {...stop} />
        <Circle cx={168} cy={46} r={30} fill={line} />
      </Svg>
      <View style={{ position: 'absolute', left: 153, top: 31 }}>
        <OnSolid value={false}>
          <Icon name={icon} ink={onSolid ? 'action' : 'onSolid'} size={30} />
        </OnSolid>
      </View>
    </View>
  )
}

export function Empty({
  icon,
  title,
  body,
  children,
}: {
  icon: IconName
  title: string
  body: string
  children?: ReactNode
}): ReactElement {
  return (
    <Stack style={{ paddingVertical: 24, width: '100%', maxWidth: 380, alignSelf: 'center' }}>
      <RouteDrawing icon={icon} />
      <Text variant="title" heading={2} centred>
        {title}
      </Text>
      <Text ink="secondary" centred style={{ marginBottom: 8 }}>
        {body}
      </Text>
      {children}
    </Stack>
  )
}

export function Loading(): ReactElement {
  return (
    <Stack style={{ padding: 32 }}>
      <ActivityIndicator aria-label="Loading" size="large" color={useTheme().action} />
      {useLasts(true) && <Detail centred>Still loading. Your signal may be weak.</Detail>}
    </Stack>
  )
}

interface Query {
  data?: unknown
  error?: { message: string } | null
  refetch(): unknown
}

/** Stands in for what is being fetched, or says why it did not come. `children` are other ways on. */
export function Awaited({ query, children }: { query: Query; children?: ReactNode }): ReactNode {
  if (!query.error) return query.data === undefined && <Loading />
  return (
    <Notice tone="danger" title={query.error.message}>
      <Button kind="quiet" icon="repeat" label="Try again" onPress={query.refetch} />
      {children}
    </Notice>
  )
}
