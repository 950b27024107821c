import { clockRangeOf } from "@hr/rules/calendar/site-clock";
import { STANDARD_RULES } from "@hr/rules/schedules/contract";
import { changeTerms } from "./people.ts";

export const SAVE_SHIFT = "mutation ($input: ShiftInput!) { saveShift(input: $input) }";
export const SAVE_SCHEDULE = "mutation ($input: ScheduleInput!) { saveSchedule(input: $input) }";
export const SAVE_CONTRACT = "mutation ($input: ContractInput!) { saveContract(input: $input) }";
export const ASSIGN_TERMS = "mutation ($input: AssignmentInput!) { assignTerms(input: $input) }";
export const SAVE_PAY_ITEMS = "mutation ($input: PayItemsInput!) { savePayItems(input: $input) }";

/** For a `Shift`, `Schedule` or `Contract`. */
export function removeVersionOf(kind: string) {
  return `mutation ($id: Id!, $validFrom: Date!) { remove${kind}Version(id: $id, validFrom: $validFrom) }`;
}

/** The same, and for an `Assignment` or `Terms`. */
export function previewOf(kind: string) {
  return `query ($input: ${kind}Input!) {
    preview${kind}(input: $input) { month people moves { from { code } to { code } amount people } }
  }`;
}

const FROM_THE_START = "1900-01-01";

export const OFFICE = { name: "Office", times: "09:00-13:00 14:00-18:00" };
export const EARLY = { name: "Early", times: "06:00-14:00" };
export const NIGHT = { name: "Night", times: "22:00-06:00" };

export function shiftInput({ name, times, hours = {}, ...shift }) {
  const intervals = times ? times.split(" ").map((range) => clockRangeOf(...range.split("-"))) : [];
  return { name, label: name[0], colour: "blue", validFrom: FROM_THE_START, hours: { intervals, ...hours }, ...shift };
}

/** Gives its id. */
export function aShift(hr, shift = EARLY) {
  return hr.send(SAVE_SHIFT, { input: shiftInput(shift) });
}

export function scheduleInput({ days, worksHolidays = false, ...schedule }) {
  return { name: "Plant", validFrom: FROM_THE_START, cycle: { days, worksHolidays }, ...schedule };
}

/** Gives its id. */
export function aSchedule(hr, schedule) {
  return hr.send(SAVE_SCHEDULE, { input: scheduleInput(schedule) });
}

/** Makes a shift, and has the person work it from Monday to Friday. */
export async function giveShift(hr, person, shift = EARLY, terms = {}) {
  const shiftId = await aShift(hr, shift);
  const scheduleId = await aSchedule(hr, { name: shift.name, days: [...Array(5).fill(shiftId), "free", "rest"] });
  await changeTerms(hr, person, { scheduleId, ...terms });
  return { shiftId, scheduleId };
}

export function contractInput({ rules = {}, ...contract } = {}) {
  return { name: "Plant", validFrom: FROM_THE_START, rules: { ...STANDARD_RULES, ...rules }, ...contract };
}

/** Gives its id. */
export function aContract(hr, contract = {}) {
  return hr.send(SAVE_CONTRACT, { input: contractInput(contract) });
}

/** Changes the rules of the contract that everyone starts with. */
export async function changeStandardRules(hr, rules, validFrom = FROM_THE_START) {
  const contract = (await hr.send("{ contracts { id name isDefault } }")).find(({ isDefault }) => isDefault);
  await hr.send(SAVE_CONTRACT, { input: contractInput({ ...contract, validFrom, rules }) });
}
