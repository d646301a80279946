import { handOverFamily, inviteAdult, joinFamily, unlinkAdult } from './adults'
import {
  addChild,
  createFamily,
  deleteFamily,
  editChild,
  editFamily,
  removeChild,
} from './family-commands'
import { editProfile, muteUser, readAlerts, setAlertTopic, setEmailAlerts } from './profile'

export const peopleCommands = {
  createFamily,
  editFamily,
  deleteFamily,
  addChild,
  editChild,
  removeChild,
  inviteAdult,
  joinFamily,
  unlinkAdult,
  handOverFamily,
  editProfile,
  setAlertTopic,
  setEmailAlerts,
  readAlerts,
  muteUser,
}
