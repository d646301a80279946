import { type ReactElement, type ReactNode, useContext } from 'react'
import { ActivityIndicator, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { Button } from './button'
import { Icon, type IconName } from './icon'
import { Stack } from './layout'
import { Notice } from './notice'
import { OnSolid, Text, useInk } from './text'
import { useTheme } from './theme'

/** A route that winds past two stops to whatever the screen is about. */
export function RouteDrawing({ icon }: { icon: IconName }): ReactElement {
  const { action, ground } = useTheme()
  const onSolid = useContext(OnSolid)
  const line = useInk('action')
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
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useTheme().action}
      style={{ padding: 32 }}
    />
  )
}

export function Failed({ message, retry }: { message: string; retry(): unknown }): ReactElement {
  return (
    <Notice tone="danger" title={message}>
      <Button kind="quiet" icon="repeat" label="Try again" onPress={retry} />
    </Notice>
  )
}
