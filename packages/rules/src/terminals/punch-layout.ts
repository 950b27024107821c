import { z } from "zod";
import { foldName } from "../imports/cells.ts";
import { idField, nameField, requiredText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

/** With "none", each field has fixed positions in the line. */
export const SEPARATORS = ["tab", "semicolon", "bar", "comma", "spaces", "none"] as const;
export type Separator = (typeof SEPARATORS)[number];

/** A file names a person by their badge, or else by their payroll number, address or name. */
export const CODE_KINDS = ["badge", "person"] as const;
export type CodeKind = (typeof CODE_KINDS)[number];

export const FILE_DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;

export const MAX_TIMES_IN_A_LINE = 8;

const position = z.int().min(1).max(1000);

/** Counts columns, or characters if there is no separator. The first is 1, and both ends are included. */
const place = z.object({ from: position, to: position });
export type Place = z.output<typeof place>;

const directionValues = z.array(requiredText(40)).min(1).max(20);

export const punchLayout = z.object({
  separator: z.enum(SEPARATORS),
  codeKind: z.enum(CODE_KINDS),
  code: place,
  date: place,
  dateOrder: z.enum(FILE_DATE_ORDERS),
  /** Several times in one line are In, Out, In, Out, and need no direction. */
  times: z.array(place).min(1).max(MAX_TIMES_IN_A_LINE),
  direction: place.extend({ inValues: directionValues, outValues: directionValues }).nullish(),
});
export type PunchLayout = z.output<typeof punchLayout>;

export const savedLayoutInput = punchLayout.extend({ id: idField.nullish(), name: nameField });
export type SavedLayoutInput = z.output<typeof savedLayoutInput>;

export interface NamedLayout extends PunchLayout {
  id: string;
  name: string;
}

/** The statuses 2 and 3 begin and end a break, and 4 and 5 begin and end overtime. */
export const ZKTECO: NamedLayout = {
  id: "zkteco",
  name: "ZKTeco",
  separator: "tab",
  codeKind: "badge",
  code: { from: 1, to: 1 },
  date: { from: 2, to: 2 },
  dateOrder: "yearFirst",
  times: [{ from: 2, to: 2 }],
  direction: { from: 4, to: 4, inValues: ["0", "3", "4"], outValues: ["1", "2", "5"] },
};

export function checkPunchLayout({ code, date, times, direction }: PunchLayout): void {
  checkPlace(code, "code");
  checkPlace(date, "date");
  for (const [index, time] of times.entries()) checkPlace(time, `times[${index}]`);
  if (!direction) return;

  checkPlace(direction, "direction");
  const inValues = direction.inValues.map(foldName);
  if (direction.outValues.some((value) => inValues.includes(foldName(value)))) {
    throw new Refusal("DIRECTION_MEANS_BOTH", { field: "direction.outValues" });
  }
}

function checkPlace({ from, to }: Place, field: string): void {
  if (to < from) throw new Refusal("PLACE_ENDS_BEFORE_START", { field: `${field}.to` });
}
