export * from './seats'
