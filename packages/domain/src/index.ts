export * from './places'
export * from './time'
