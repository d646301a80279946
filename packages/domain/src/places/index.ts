export * from './pasted-point'
export * from './place'
export * from './straight-line'
