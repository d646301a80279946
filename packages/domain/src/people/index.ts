export * from './family-commands'
export * from './family-members'
export * from './new-user'
