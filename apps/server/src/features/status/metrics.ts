import { once } from 'node:events'
import { createServer } from 'node:http'
import type { Router } from '../../http/router'
import type { Services } from '../../services'

/** Prometheus metrics, on a port of their own that listens only on this machine. */
export function metrics({ app }: Router, { config, hub, live, jobs }: Services): void {
  const port = config.METRICS_PORT
  if (port === undefined) return
  const loading = import('prom-client').then(({ default: prometheus }) => {
    const { Registry, Counter, Gauge, Histogram, collectDefaultMetrics } = prometheus
    const register = new Registry()
    const registers = [register]
    collectDefaultMetrics({ register })
    const gauge = (name: string, help: string, read: () => number): unknown =>
      new Gauge({
        name,
        help,
        registers,
        collect(): void {
          this.set(read())
        },
      })
    gauge('carpool_sockets', 'Open sockets', () => hub.all().length)
    gauge('carpool_live_rides', 'Rides that are sharing a position', () => live.size)
    new Counter({
      name: 'carpool_job_failures_total',
      help: 'Runs of a job that failed, such as the daily backup',
      labelNames: ['name'],
      registers,
      collect(): void {
        this.reset()
        for (const [name, count] of jobs.failures) this.inc({ name }, count)
      },
    })
    const seconds = new Histogram({
      name: 'carpool_request_seconds',
      help: 'HTTP requests',
      labelNames: ['route', 'status'],
      registers,
    })
    const listener = createServer(async (_request, response) => {
      response.setHeader('content-type', register.contentType).end(await register.metrics())
    })
    return { seconds, listener }
  })

  app.addHook(
    'onReady',
    async () => void (await once((await loading).listener.listen(port, '127.0.0.1'), 'listening')),
  )
  app.addHook('onClose', async () => void (await loading).listener.close())
  app.addHook('onResponse', async ({ routeOptions }, { statusCode, elapsedTime }) => {
    const { seconds } = await loading
    seconds.observe({ route: routeOptions.url ?? 'other', status: statusCode }, elapsedTime / 1000)
  })
}
