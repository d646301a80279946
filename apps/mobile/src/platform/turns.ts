type InTurn = <Value>(step: () => Promise<Value>) => Promise<Value>

/** A line in which each step begins once the one before it has ended, well or badly. */
export function turns(): InTurn {
  let last: Promise<unknown> = Promise.resolve()
  return (step) => {
    const done = last.then(step, step)
    last = done
    return done
  }
}
