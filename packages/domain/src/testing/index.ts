export * from './carpool'
export * from './cast'
export * from './town'
