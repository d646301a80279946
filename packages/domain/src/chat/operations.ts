import { deleteMessage, readChat, reportMessage, sendMessage } from './chat'

export const chatCommands = { sendMessage, readChat, deleteMessage, reportMessage }
