/** Gives a function that runs the work handed to it one piece at a time, in order. */
export function takeTurns(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
}

export type NamedTurns = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

/** The same, with a line of its own for each name. */
export function takeTurnsByName(): NamedTurns {
  const lines = new Map<string, ReturnType<typeof takeTurns>>();
  return (name, work) => {
    const inTurn = lines.get(name) ?? takeTurns();
    lines.set(name, inTurn);
    return inTurn(work);
  };
}
