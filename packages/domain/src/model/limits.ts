/** Each is well above real use. Past one, a command is refused at once. */
export const LIMITS = {
  familiesPerAdult: 20,
  adultsPerFamily: 20,
  childrenPerFamily: 20,
  groupsPerFamily: 50,
  familiesPerGroup: 200,
  seriesPerGroup: 100,
  occurrencesPerGroup: 5000,
  ridersPerTrip: 400,
  absencesPerFamily: 500,
  unavailabilityPerAdult: 100,
  skipRangesPerGroup: 200,
  codesPerFamily: 20,
  linksPerFamily: 200,
  changedNights: 400,
  routeStops: 30,
} as const
