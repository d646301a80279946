import type { Db } from '../db/schema'

/** Takes or renews a job's lease, unless another process holds it. */
export async function takeLease(
  db: Db,
  job: string,
  holder: string,
  now: number,
  expiresAt: number,
): Promise<boolean> {
  const taken = await db
    .insertInto('leases')
    .values({ job, holder, expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('job')
        .doUpdateSet({ holder, expiresAt })
        .where((is) => is.or([is('leases.expiresAt', '<', now), is('leases.holder', '=', holder)])),
    )
    .returning('job')
    .executeTakeFirst()
  return taken !== undefined
}
