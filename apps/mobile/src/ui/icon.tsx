import seat from 'lucide-react-native/icons/armchair'
import down from 'lucide-react-native/icons/arrow-down'
import left from 'lucide-react-native/icons/arrow-left'
import trade from 'lucide-react-native/icons/arrow-left-right'
import right from 'lucide-react-native/icons/arrow-right'
import up from 'lucide-react-native/icons/arrow-up'
import cancelled from 'lucide-react-native/icons/ban'
import bell from 'lucide-react-native/icons/bell'
import bellOff from 'lucide-react-native/icons/bell-off'
import calendar from 'lucide-react-native/icons/calendar-days'
import dayOff from 'lucide-react-native/icons/calendar-off'
import car from 'lucide-react-native/icons/car'
import check from 'lucide-react-native/icons/check'
import back from 'lucide-react-native/icons/chevron-left'
import next from 'lucide-react-native/icons/chevron-right'
import done from 'lucide-react-native/icons/circle-check'
import clock from 'lucide-react-native/icons/clock'
import copy from 'lucide-react-native/icons/copy'
import download from 'lucide-react-native/icons/download'
import more from 'lucide-react-native/icons/ellipsis'
import show from 'lucide-react-native/icons/eye'
import hide from 'lucide-react-native/icons/eye-off'
import flag from 'lucide-react-native/icons/flag'
import walk from 'lucide-react-native/icons/footprints'
import home from 'lucide-react-native/icons/house'
import info from 'lucide-react-native/icons/info'
import key from 'lucide-react-native/icons/key-round'
import link from 'lucide-react-native/icons/link'
import locate from 'lucide-react-native/icons/locate-fixed'
import signOut from 'lucide-react-native/icons/log-out'
import pin from 'lucide-react-native/icons/map-pin'
import chat from 'lucide-react-native/icons/message-circle'
import minus from 'lucide-react-native/icons/minus'
import navigate from 'lucide-react-native/icons/navigation'
import edit from 'lucide-react-native/icons/pencil'
import phone from 'lucide-react-native/icons/phone'
import play from 'lucide-react-native/icons/play'
import add from 'lucide-react-native/icons/plus'
import printer from 'lucide-react-native/icons/printer'
import live from 'lucide-react-native/icons/radio'
import repeat from 'lucide-react-native/icons/repeat'
import route from 'lucide-react-native/icons/route'
import fair from 'lucide-react-native/icons/scale'
import search from 'lucide-react-native/icons/search'
import send from 'lucide-react-native/icons/send-horizontal'
import settings from 'lucide-react-native/icons/settings'
import share from 'lucide-react-native/icons/share-2'
import shield from 'lucide-react-native/icons/shield-check'
import note from 'lucide-react-native/icons/sticky-note'
import today from 'lucide-react-native/icons/sun'
import remove from 'lucide-react-native/icons/trash-2'
import warning from 'lucide-react-native/icons/triangle-alert'
import undo from 'lucide-react-native/icons/undo-2'
import person from 'lucide-react-native/icons/user'
import invite from 'lucide-react-native/icons/user-plus'
import absent from 'lucide-react-native/icons/user-x'
import groups from 'lucide-react-native/icons/users'
import offline from 'lucide-react-native/icons/wifi-off'
import close from 'lucide-react-native/icons/x'
import { memo, type ReactElement } from 'react'
import { useInk } from './text'
import type { Ink } from './theme'

// Each is imported by its own path, since the bundler would otherwise take the whole set.
const ICONS = {
  back,
  next,
  up,
  down,
  left,
  right,
  close,
  add,
  minus,
  check,
  done,
  warning,
  info,
  cancelled,
  clock,
  today,
  groups,
  bell,
  bellOff,
  settings,
  car,
  walk,
  home,
  pin,
  locate,
  navigate,
  live,
  calendar,
  dayOff,
  repeat,
  trade,
  person,
  invite,
  absent,
  phone,
  chat,
  send,
  share,
  copy,
  edit,
  remove,
  undo,
  more,
  offline,
  key,
  signOut,
  show,
  hide,
  search,
  download,
  fair,
  route,
  shield,
  note,
  flag,
  play,
  seat,
  link,
  printer,
}

export type IconName = keyof typeof ICONS

/** Always beside words, or inside a control that has a label. */
export const Icon = memo(function Icon({
  name,
  ink = 'text',
  size = 20,
}: {
  name: IconName
  ink?: Ink
  size?: number
}): ReactElement {
  const Glyph = ICONS[name]
  return <Glyph color={useInk(ink)} size={size} aria-hidden style={{ flexShrink: 0 }} />
})
