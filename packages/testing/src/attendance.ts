export const PUNCH = `mutation ($write: WriteInput!, $kind: PunchKind!, $at: Instant!, $sentAt: Instant!, $forgottenOutAt: Instant) {
  punch(write: $write, kind: $kind, at: $at, sentAt: $sentAt, forgottenOutAt: $forgottenOutAt)
}`;

/**
 * A punch tapped at an instant that has passed. Gives its id. `sentAt` must agree with the server's clock,
 * so a test that has stopped that clock names its time.
 */
export function aPunch(user, kind: string, at: string, sentAt = new Date().toISOString()) {
  return user.send(PUNCH, { write: user.newWrite(), kind, at, sentAt });
}

/** In, Out, In, Out at these instants. Gives their ids. */
export async function somePunches(user, instants: string[], sentAt?: string) {
  const ids = [];
  for (const [index, at] of instants.entries()) ids.push(await aPunch(user, index % 2 ? "out" : "in", at, sentAt));
  return ids;
}

export const REQUEST_CORRECTION =
  "mutation ($input: AttendanceCorrectionInput!) { requestAttendanceCorrection(input: $input) }";

/** Asks for In, Out, In, Out at these times of a day. Gives the request's id. */
export function aCorrection(user, { times = ["09:00", "17:00"], ...correction } = {}) {
  const punches = times.map((time, index) => ({ kind: index % 2 ? "out" : "in", time }));
  return user.send(REQUEST_CORRECTION, { input: { date: "2027-02-26", punches, reason: "I forgot.", ...correction } });
}

export const DECLARE_SMART_WORKING = `mutation ($memberId: Id, $date: Date!, $declared: Boolean! = true) {
  declareSmartWorking(memberId: $memberId, date: $date, declared: $declared)
}`;

export function aSmartWorkingDay(user, date: string) {
  return user.send(DECLARE_SMART_WORKING, { date });
}

export const SAVE_SMART_WORKING_ALLOWANCE = `mutation ($memberId: Id!, $fromMonth: Month!, $days: Int!) {
  saveSmartWorkingAllowance(memberId: $memberId, fromMonth: $fromMonth, days: $days)
}`;

export const DELETE_SMART_WORKING_ALLOWANCE = `mutation ($memberId: Id!, $fromMonth: Month!) {
  deleteSmartWorkingAllowance(memberId: $memberId, fromMonth: $fromMonth)
}`;

export const SAVE_ATTENDANCE_SETTINGS =
  "mutation ($input: AttendanceSettingsInput!) { saveAttendanceSettings(input: $input) }";

export const USUAL_SETTINGS = { voucherHours: 6, overtimeToleranceMinutes: 15, smartWorkingDays: 8 };

export function changeAttendanceSettings(hr, changes) {
  return hr.send(SAVE_ATTENDANCE_SETTINGS, { input: { ...USUAL_SETTINGS, ...changes } });
}

const DAY = `query ($date: Date!, $memberId: Id) {
  attendanceDay(date: $date, memberId: $memberId) {
    day {
      completeness holiday trip smartWorking voucher
      dueMinutes workedMinutes countedMinutes creditedMinutes overtimeMinutes restDayOvertimeMinutes nightMinutes
      leave { categoryName minutes }
      punches { id kind at source state syncedLate deviceAt }
      requests { id cause reason status }
    }
  }
}`;

/** The user's own day, or that of the person named. */
export async function dayOf(user, date: string, person?) {
  return (await user.send(DAY, { date, memberId: person?.id })).day;
}

/** For tests on the real clock: a date in UTC, so from two days back it has passed in every zone. */
export function daysAgo(days: number) {
  return new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);
}
