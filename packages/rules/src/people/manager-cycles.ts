/** The people who, through their managers, report to themselves. Takes each person's manager by id. */
export function findManagerCycles(managerOf: ReadonlyMap<string, string | null>): Set<string> {
  const inCycle = new Set<string>();
  const visited = new Set<string>();
  for (const start of managerOf.keys()) {
    const path: string[] = [];
    let current: string | null | undefined = start;
    while (current && !visited.has(current)) {
      visited.add(current);
      path.push(current);
      current = managerOf.get(current);
    }
    if (current && path.includes(current)) for (const id of path.slice(path.indexOf(current))) inCycle.add(id);
  }
  return inCycle;
}
