import { askForCover, confirmRide, joinWalk, takeRide } from './cover'
import { setDriver } from './crew'
import {
  closeRide,
  endRide,
  markRiders,
  recordDriven,
  reorderStops,
  startRide,
  undoMark,
  undoStart,
} from './driving'
import { rideSheet } from './ride-sheet'
import { answerTrade, offerTrade } from './trades'

export const rideCommands = {
  setDriver,
  confirmRide,
  askForCover,
  takeRide,
  joinWalk,
  offerTrade,
  answerTrade,
  startRide,
  undoStart,
  markRiders,
  undoMark,
  endRide,
  closeRide,
  recordDriven,
  reorderStops,
}
export const rideViews = { rideSheet }
