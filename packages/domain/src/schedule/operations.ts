import { markNotRiding, undoNotRiding } from './absences'
import { addTrip } from './add-trip'
import { addDaysOff, cancelDay, removeDaysOff } from './days-off'
import {
  cancelOccurrence,
  editOccurrence,
  restoreOccurrence,
  seeChange,
  setRider,
} from './edit-occurrence'
import { editSeries, endSeries, setSeriesRider, setStandingTurn } from './edit-series'

export const scheduleCommands = {
  addTrip,
  editOccurrence,
  setRider,
  cancelOccurrence,
  restoreOccurrence,
  seeChange,
  editSeries,
  endSeries,
  setSeriesRider,
  setStandingTurn,
  addDaysOff,
  removeDaysOff,
  cancelDay,
  markNotRiding,
  undoNotRiding,
}
