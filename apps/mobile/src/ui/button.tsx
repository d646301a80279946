import { type ReactElement, useContext, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon, type IconName } from './icon'
import { OnSolid, Text } from './text'
import { type Ink, RADIUS, TARGET, useTheme } from './theme'
import { Touchable } from './touchable'

const HUGE_HEIGHT = 76

interface Props {
  label: string
  /** What a screen reader says, where the label leans on what is around it. */
  spoken?: string
  icon?: IconName
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger'
  huge?: boolean
  /** Shares a row, and takes a line of its own when there is no room. */
  grow?: boolean
  disabled?: boolean
  /** While a promise that it returns is open, the button is busy and takes no second tap. */
  onPress(): unknown
}

export function Button({
  label,
  spoken,
  icon,
  kind = 'primary',
  huge,
  grow,
  disabled,
  onPress,
}: Props): ReactElement {
  const theme = useTheme()
  const onSolid = useContext(OnSolid)
  const [busy, setBusy] = useState(false)
  const looks: Record<typeof kind, [string | undefined, Ink]> = onSolid
    ? {
        primary: [theme.onSolid, 'text'],
        secondary: [undefined, 'onSolid'],
        quiet: [undefined, 'onSolid'],
        danger: [undefined, 'onSolid'],
      }
    : {
        primary: [theme.action, 'onSolid'],
        secondary: [theme.wash.action, 'action'],
        quiet: [undefined, 'action'],
        danger: [theme.wash.danger, 'danger'],
      }
  const [backgroundColor, ink] = looks[kind]

  function press(): void {
    const work = busy ? undefined : onPress()
    if (!(work instanceof Promise)) return
    setBusy(true)
    void work.finally(() => setBusy(false))
  }

  return (
    <Touchable
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 8,
          maxWidth: '100%',
        },
        {
          backgroundColor,
          borderRadius: RADIUS,
          paddingHorizontal: kind === 'quiet' ? 8 : 16,
          paddingVertical: 8,
        },
        onSolid && kind === 'secondary' && { borderWidth: 1.5, borderColor: theme.onSolid },
        huge && { minHeight: HUGE_HEIGHT, borderRadius: 20 },
        grow && { flexGrow: 1 },
      ]}
    >
      <OnSolid value={false}>
        {busy ? (
          <ActivityIndicator color={theme[ink]} aria-hidden />
        ) : (
          icon && <Icon name={icon} ink={ink} size={huge ? 28 : 20} />
        )}
        <Text variant={huge ? 'title' : 'strong'} ink={ink} centred>
          {label}
        </Text>
      </OnSolid>
    </Touchable>
  )
}

export function IconButton({
  label,
  icon,
  disabled,
  onPress,
}: Pick<Props, 'label' | 'disabled' | 'onPress'> & { icon: IconName }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={{ width: TARGET, alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={icon} ink="action" size={24} />
    </Touchable>
  )
}
