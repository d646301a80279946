export * from './calendar-events'
