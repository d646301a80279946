export * from './place'
export * from './straight-line'
