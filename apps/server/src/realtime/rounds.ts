const TURNS_A_ROUND = 200

/** Visits each member once a round, a few at a time, so that one visit's queries serve them all. */
export class Rounds<Member> {
  private readonly turns = Array.from({ length: TURNS_A_ROUND }, () => new Set<Member>())
  private readonly timer: NodeJS.Timeout
  private visits = 0
  private joined = 0
  private visiting: Promise<void> | undefined

  constructor(roundMs: number, visit: (members: Member[]) => Promise<void>) {
    this.timer = setInterval(() => {
      const members = this.turns[this.visits++ % TURNS_A_ROUND]
      if (members?.size) this.visiting = visit([...members])
    }, roundMs / TURNS_A_ROUND).unref()
  }

  /** Answers with a function that takes the member out again. */
  join(member: Member): () => void {
    const turn = this.turns[this.joined++ % TURNS_A_ROUND]
    turn?.add(member)
    return () => turn?.delete(member)
  }

  async stop(): Promise<void> {
    clearInterval(this.timer)
    await this.visiting
  }
}
