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
    changelog: "Built-in categories and holidays come in the caller's language until HR renames them",
    appliesTo: ["Tina's leave requests"],
    correct({ items }) {
      const italian = { "Annual leave (ferie)": "Ferie", "Time off (ROL)": "ROL" };
      for (const item of items) item.categoryName = italian[item.categoryName];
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
