import { revokeLink, sendDriverLink, sendFollowLink } from './link-commands'

export const linkCommands = { sendDriverLink, sendFollowLink, revokeLink }
