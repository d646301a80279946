export * from './create-provider'
export * from './provider'
