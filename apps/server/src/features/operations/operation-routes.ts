import { commandEndpoint, viewEndpoint } from '@carpool/contract'
import {
  COMMANDS,
  type CommandName,
  commandNamed,
  isRefusal,
  type Refusal,
  runCommand,
  UNKNOWN_CODE,
  VIEWS,
  type ViewName,
  viewNamed,
} from '@carpool/domain'
import type { Caller, Router } from '../../http/router'
import { withUpdates } from '../../realtime/shown-update'
import type { Services } from '../../services'

/** One endpoint for each of the domain's commands and views. */
export function operationRoutes(router: Router, { engine, attempts }: Services): void {
  function limited<Result>(
    { guessable }: { guessable: boolean },
    { userId, address }: Caller,
    attempt: () => Promise<Result | Refusal>,
  ): Promise<Result | Refusal> {
    if (!guessable) return attempt()
    const keys = { codeByAccount: userId, codeByAddress: address }
    return attempts.limit(keys, attempt, (result) => result === UNKNOWN_CODE)
  }

  for (const name of Object.keys(COMMANDS) as CommandName[]) {
    const command = commandNamed(name)
    router.signedIn(commandEndpoint(name), async ({ commandId, ...input }, caller) => {
      const outcome = await limited(command, caller, () =>
        engine.write({
          actor: caller.actor,
          commandId,
          receipt: true,
          rule: (world) => runCommand(world, command, input),
        }),
      )
      if (isRefusal(outcome)) return outcome
      const { id, updates } = outcome
      return updates ? Buffer.concat(withUpdates({ id }, updates)(caller.userId)) : { id, updates }
    })
  }

  for (const name of Object.keys(VIEWS) as ViewName[]) {
    const view = viewNamed(name)
    router.signedIn(viewEndpoint(name), (input, caller) =>
      limited(view, caller, () => engine.read(caller.actor, (world) => view.read(world, input))),
    )
  }
}
