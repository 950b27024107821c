import { absenceCategoryId } from "./leave.ts";

export const CORRECT_DAYS = `mutation ($days: [CorrectedDayInput!]!) { correctDays(days: $days, reason: "Forgot") }`;
export const RECORD_LEAVE = `mutation ($days: [SeenDayInput!]!, $categoryId: Id!, $certificate: String! = "") {
  recordLeaveOnDays(days: $days, categoryId: $categoryId, certificate: $certificate)
}`;
export const CHANGE_SHIFT =
  "mutation ($days: [SeenDayInput!]!, $entry: String!) { changeShiftOnDays(days: $days, entry: $entry) }";
export const PAY_EXTRA_TIME =
  "mutation ($days: [SeenDayInput!]!) { decideExtraTimeOnDays(days: $days, outcome: paid) }";
export const ACCEPT_DAYS = `mutation ($days: [SeenDayInput!]!, $only: DayProblem) { acceptDays(days: $days, reason: "Known", only: $only) }`;
export const UNDO_BATCH = "mutation ($id: Id!) { undoDayBatch(id: $id) { undone kept } }";

/** A person's own cell of the month grid. */
export async function gridDayOf(person, date: string) {
  const days = await person.send(
    "query ($id: Id!, $month: Month!) { gridDays(memberId: $id, month: $month) { date revision times problems } }",
    { id: person.id, month: date.slice(0, 7) },
  );
  return days.find((day) => day.date === date);
}

/** These days as they stand now, for a batch. */
export function seenDays(person, ...dates: string[]) {
  return Promise.all(
    dates.map(async (date) => ({ memberId: person.id, date, revision: (await gridDayOf(person, date)).revision })),
  );
}

/** A day for `CORRECT_DAYS`, with In, Out, In, Out at these times. */
export async function correctedDay(person, date: string, times = ["09:00", "18:00"]) {
  const [day] = await seenDays(person, date);
  return { ...day, punches: times.map((time, index) => ({ kind: index % 2 ? "out" : "in", time })) };
}

export async function recordLeave(hr, days, category = "ferie", certificate?: string) {
  return hr.send(RECORD_LEAVE, { days, categoryId: await absenceCategoryId(hr, category), certificate });
}
