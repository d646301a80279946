export * from './node-host'
export * from './person'
export * from './test-database-store'
export * from './test-server'
