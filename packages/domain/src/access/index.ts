export * from './guards'
export * from './readers'
export * from './targets'
export * from './viewer'
