export * from './duties'
export * from './keep-watch'
