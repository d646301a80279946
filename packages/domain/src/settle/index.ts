export * from './run-command'
export * from './settle'
export * from './tend'
