import { z } from 'zod'
import { isRefusal, type Refusal } from './refusal'
import type { World } from './world'

/** What a command answers: the id of the thing that it made or found, if there is one. */
export interface Done {
  id?: string
}

interface Operation<Ids, Input extends z.ZodObject> {
  summary: string
  input: Input
  /** Why the actor may not do this now, whatever else they send. Screens ask it for their buttons. */
  whyNot(world: World, ids: Ids): Refusal | undefined
  /** Its input holds a code, so wrong answers are counted and limited. */
  guessable: boolean
}

/** An intent that changes things. Devices and the server run the same `run`. */
export interface Command<Ids = never, Input extends z.ZodObject = z.ZodObject>
  extends Operation<Ids, Input> {
  offline: 'queue' | 'refuse'
  settles: boolean
  run(world: World, input: z.output<Input>): Done | Refusal
}

/** A read that the server filters for whoever asks. */
export interface View<
  Ids = never,
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> extends Operation<Ids, Input> {
  output: Output
  read(world: World, input: z.output<Input>): z.output<Output> | Refusal
}

export type Guard<Subject> = (subject: Subject) => Refusal | undefined

type Values<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>

interface Definition<Subject, Shape extends z.ZodRawShape> {
  summary: string
  input: Shape
  guard: Guard<Subject>
  guessable?: true
}

/** Something that operations act on. Resolving it checks that the actor has any business there. */
export class Target<Ids extends z.ZodRawShape, Subject> {
  constructor(
    readonly ids: Ids,
    readonly resolve: (world: World, ids: Values<Ids>) => Subject | Refusal,
  ) {}

  command<Shape extends z.ZodRawShape>(
    definition: Definition<Subject, Shape> & {
      /** Whether it waits in the outbox when there is no connection. */
      offline: Command['offline']
      /** False if it cannot change who belongs, who rides, who drives or where: it then runs faster. */
      settles?: false
      // biome-ignore lint/suspicious/noConfusingVoidType: most commands have nothing to answer
      run(subject: Subject, input: Values<Shape>): Done | Refusal | void
    },
  ): Command<Values<Ids>, z.ZodObject<Ids & Shape>> {
    return {
      ...this.operation(definition),
      offline: definition.offline,
      settles: definition.settles ?? true,
      run: (world, input) => this.guarded(world, input, definition.guard, definition.run) ?? {},
    }
  }

  view<Shape extends z.ZodRawShape, Output extends z.ZodType>(
    definition: Definition<Subject, Shape> & {
      output: Output
      read(subject: Subject, input: Values<Shape>): z.output<Output> | Refusal
    },
  ): View<Values<Ids>, z.ZodObject<Ids & Shape>, Output> {
    return {
      ...this.operation(definition),
      output: definition.output,
      read: (world, input) => this.guarded(world, input, definition.guard, definition.read),
    }
  }

  private operation<Shape extends z.ZodRawShape>(
    definition: Definition<Subject, Shape>,
  ): Operation<Values<Ids>, z.ZodObject<Ids & Shape>> {
    return {
      summary: definition.summary,
      input: z.object({ ...this.ids, ...definition.input }) as z.ZodObject<Ids & Shape>,
      guessable: definition.guessable ?? false,
      whyNot: (world, ids) => this.guarded(world, ids, definition.guard, () => undefined),
    }
  }

  private guarded<Input, Result>(
    world: World,
    input: object,
    guard: Guard<Subject>,
    then: (subject: Subject, input: Input) => Result,
  ): Result | Refusal {
    const subject = this.resolve(world, input as Values<Ids>)
    if (isRefusal(subject)) return subject
    const own = Object.entries(input).filter(
      ([name, value]) => !(name in this.ids) && value !== undefined,
    )
    return guard(subject) ?? then(subject, Object.fromEntries(own) as Input)
  }
}
