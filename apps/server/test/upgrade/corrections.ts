/**
 * Where today's server is meant to differ from version 1. A correction quotes its sentence from CHANGELOG.md,
 * names the recorded answers that it applies to, and edits each of them.
 */
export const CORRECTIONS = [
  {
    changelog: "A consultant has no employment, so their `hireDate` is the day on which they were added.",
    appliesTo: ["the list of people"],
    correct({ items }) {
      items.find(({ role }) => role === "payroll").hireDate = "2025-12-01";
    },
  },
  {
    changelog: "A trip's `balance` is what is still to be settled.",
    appliesTo: ["the trip's statement"],
    correct(statement) {
      statement.balance = 0;
    },
  },
];

/** What version 1 answered, with its corrections. */
export function expectedAnswer({ name, answer }) {
  const expected = structuredClone(answer);
  for (const correction of CORRECTIONS) {
    if (correction.appliesTo.includes(name)) correction.correct(expected);
  }
  return expected;
}
