export * from './bookings'
export * from './crew'
export * from './ride-state'
