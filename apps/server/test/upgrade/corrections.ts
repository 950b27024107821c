/**
 * Where today's server is meant to differ from version 1. A correction quotes its sentence from CHANGELOG.md,
 * names the recorded answers that it applies to, and edits each of them:
 *
 *   {
 *     changelog: "A day of a trip no longer earns a meal voucher.",
 *     appliesTo: ["Emma's days in March"],
 *     correct(answer) {
 *       for (const day of answer.days.filter(({ trip }) => trip)) day.voucher = false;
 *       answer.totals.vouchers -= 3;
 *     },
 *   }
 */
export const CORRECTIONS = [];

/** What version 1 answered, with its corrections. */
export function expectedAnswer({ name, answer }) {
  const expected = structuredClone(answer);
  for (const { appliesTo, correct } of CORRECTIONS) {
    if (appliesTo.includes(name)) correct(expected);
  }
  return expected;
}
