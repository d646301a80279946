import type { Router } from '../http/router'
import type { Services } from '../services'
import { alertRoutes } from './alerts/alert-routes'
import { authRoutes } from './auth/auth-routes'
import { resetRoutes } from './auth/reset-routes'
import { secondFactorRoutes } from './auth/second-factor-routes'
import { signInRoutes } from './auth/sign-in-routes'
import { backupJob } from './backup/backup-job'
import { feedRoutes } from './calendar/feed-routes'
import { exportRoute } from './history/export-route'
import { historyRoutes } from './history/history-routes'
import { statsJob } from './history/stats-job'
import { importRoutes } from './imports/import-routes'
import { linkRoutes } from './links/link-routes'
import { liveRoutes } from './live/live-routes'
import { operationRoutes } from './operations/operation-routes'
import { placeRoutes } from './places/place-routes'
import { metrics } from './status/metrics'
import { statusRoutes } from './status/status-routes'
import { fanOut } from './sync/fan-out'
import { socketRoute } from './sync/socket-route'
import { syncRoutes } from './sync/sync-routes'
import { tendingJobs } from './tending/tending-jobs'

/** Each adds its routes, jobs and listeners. */
export const FEATURES: ((router: Router, services: Services) => void)[] = [
  metrics,
  statusRoutes,
  authRoutes,
  resetRoutes,
  secondFactorRoutes,
  signInRoutes,
  operationRoutes,
  syncRoutes,
  socketRoute,
  fanOut,
  liveRoutes,
  linkRoutes,
  placeRoutes,
  alertRoutes,
  feedRoutes,
  historyRoutes,
  importRoutes,
  exportRoute,
  statsJob,
  backupJob,
  tendingJobs,
]
