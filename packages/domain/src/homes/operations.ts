import { decideSeat } from './decide-seat'
import { acceptChild, endSharing, inviteHome, setCustodyNight, setCustodyPattern } from './sharing'

export const homeCommands = {
  inviteHome,
  acceptChild,
  setCustodyPattern,
  setCustodyNight,
  endSharing,
  decideSeat,
}
