export * from './order-stops'
export * from './route-cost'
export * from './seat-riders'
export * from './seeded-random'
