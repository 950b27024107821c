import Big from "big.js";
import { z } from "zod";
import { groupBy } from "../group-by.ts";
import { foldName } from "../imports/cells.ts";
import { findPerson, type PeopleIndex } from "../imports/find-person.ts";
import type { TableRow } from "../imports/table-row.ts";
import { nameField, optionalText } from "../input/fields.ts";
import { parseInput } from "../input/parse-input.ts";
import { decimalsOf } from "../money/currency.ts";
import { checkAmount } from "../money/typed-money.ts";
import { readActive } from "../organisation/import-layouts.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { PROJECTS_LAYOUT } from "./import-layout.ts";
import { checkBudget, MAX_PROJECT_MEMBERS, MAX_PROJECT_TASKS, projectInput, type Budget } from "./project.ts";

/** The most that a cell of a workbook holds. */
const LONGEST_CELL = 32_767;
const LIST_SEPARATOR = /[;|\r\n]/;
const NOT_FOUND = { unknown: "PROJECT_PERSON_UNKNOWN", ambiguous: "PROJECT_PERSON_AMBIGUOUS" } as const;

const projectRow = projectInput
  .pick({ code: true, name: true, active: true })
  .partial({ code: true, active: true })
  .extend({
    customerName: nameField.optional(),
    lead: optionalText(LONGEST_CELL),
    members: optionalText(LONGEST_CELL),
    tasks: z.array(z.string()).max(MAX_PROJECT_TASKS),
    // Zero stands for an empty cell, as it does in other programs' lists.
    budgetHours: z.number().min(0),
    budgetAmount: z.number().min(0),
  });
export type ProjectRow = z.output<typeof projectRow>;

const taskCell = z.object({ tasks: nameField });

export function readProjectRow(row: TableRow<(typeof PROJECTS_LAYOUT.columns)[number]["key"]>): ProjectRow {
  const spellings = groupBy(splitList(row.text("tasks")), foldName);
  return parseInput(projectRow, {
    code: row.text("code") || undefined,
    name: row.text("name"),
    customerName: row.text("customerName") || undefined,
    active: readActive(row),
    lead: row.text("lead"),
    members: row.text("members"),
    tasks: [...spellings.values()].map(([name]) => parseInput(taskCell, { tasks: name }).tasks),
    budgetHours: row.has("budgetHours") ? row.number("budgetHours") : 0,
    budgetAmount: row.has("budgetAmount") ? row.number("budgetAmount") : 0,
  });
}

/** A name may hold a comma, so commas separate only where nothing else does. */
function splitList(cell: string): string[] {
  const items = cell.split(LIST_SEPARATOR.test(cell) ? LIST_SEPARATOR : ",");
  return items.map((item) => item.trim()).filter(Boolean);
}

export function budgetIn({ budgetHours, budgetAmount }: ProjectRow, currency: string): Partial<Budget> {
  const amount = Big(budgetAmount)
    .times(10 ** decimalsOf(currency))
    .round()
    .toNumber();
  checkAmount(amount, currency, "budgetAmount");
  const budget = { budgetMinutes: Math.round(budgetHours * 60) || undefined, budgetAmount: amount || undefined };
  checkBudget(budget);
  return budget;
}

export function personIn<Person extends object>(people: PeopleIndex<Person>, name: string, field: string): Person {
  const found = findPerson(people, name);
  if (typeof found === "string") throw new Refusal(NOT_FOUND[found], { field, values: { name } });
  return found;
}

export function membersIn<Person extends object>(people: PeopleIndex<Person>, cell: string): Person[] {
  // `Rossi, Giulia` is one person.
  const names = findPerson(people, cell) === "unknown" ? splitList(cell) : [cell];
  if (names.length > MAX_PROJECT_MEMBERS) {
    throw new Refusal("TOO_MANY_ITEMS", { field: "members", values: { limit: MAX_PROJECT_MEMBERS } });
  }
  return [...new Set(names.map((name) => personIn(people, name, "members")))];
}
