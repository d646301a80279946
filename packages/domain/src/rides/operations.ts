import { askForCover, confirmRide, takeRide } from './cover'
import { setDriver } from './crew'
import {
  closeRide,
  endRide,
  markRiders,
  recordDriven,
  reorderStops,
  startRide,
  undoMark,
} from './driving'
import { rideSheet } from './ride-sheet'
import { answerTrade, offerTrade } from './trades'

export const rideCommands = {
  setDriver,
  confirmRide,
  askForCover,
  takeRide,
  offerTrade,
  answerTrade,
  startRide,
  markRiders,
  undoMark,
  endRide,
  closeRide,
  recordDriven,
  reorderStops,
}
export const rideViews = { rideSheet }
