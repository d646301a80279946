export * from './carpool'
export * from './cast'
export * from './school-year'
export * from './town'
