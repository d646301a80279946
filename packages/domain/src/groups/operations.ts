import { createGroup, deleteGroup, editGroup } from './group-commands'
import { groupInvite, joinGroup, previewCode, renewInvite, welcomeFamily } from './joining'
import { leaveGroup, removeFamily } from './leaving'
import { editGroupChild, excuseFamily, groupPhones, handOverGroup, setCoOrganiser } from './roles'
import { setRoute } from './walking-route'

export const groupCommands = {
  createGroup,
  editGroup,
  deleteGroup,
  renewInvite,
  joinGroup,
  welcomeFamily,
  leaveGroup,
  removeFamily,
  handOverGroup,
  setCoOrganiser,
  excuseFamily,
  editGroupChild,
  setRoute,
}
export const groupViews = { groupInvite, previewCode, groupPhones }
