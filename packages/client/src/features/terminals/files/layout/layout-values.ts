import { parseInput } from "@hr/rules/input/parse-input";
import {
  checkPunchLayout,
  punchLayout,
  type NamedLayout,
  type Place,
  type PunchLayout,
  type Separator,
} from "@hr/rules/terminals/punch-layout";

export const DIRECTIONS = ["inField", "sideBySide", "absent"] as const;

type TypedPlace = Record<keyof Place, string>;

export const NO_PLACE: TypedPlace = { from: "", to: "" };

export interface LayoutValues extends Pick<PunchLayout, "separator" | "codeKind" | "dateOrder"> {
  name: string;
  code: TypedPlace;
  date: TypedPlace;
  /** At least two. Unless they stand side by side, only the first is used. */
  times: TypedPlace[];
  directions: (typeof DIRECTIONS)[number];
  direction: TypedPlace & { inValues: string; outValues: string };
}

const USUAL_DIRECTION = { ...NO_PLACE, inValues: "E, Entrata, In, 0", outValues: "U, Uscita, Out, 1" };

export function blankLayoutValues(separator: Separator): LayoutValues {
  return {
    name: "",
    separator,
    codeKind: "badge",
    code: NO_PLACE,
    date: NO_PLACE,
    dateOrder: "dayFirst",
    times: [NO_PLACE, NO_PLACE],
    directions: "inField",
    direction: USUAL_DIRECTION,
  };
}

export function valuesOfLayout({ code, date, times, direction, ...layout }: NamedLayout): LayoutValues {
  const typed = ({ from, to }: Place): TypedPlace => ({ from: String(from), to: String(to) });
  const ofOneTime = direction ? "inField" : "absent";
  return {
    ...layout,
    code: typed(code),
    date: typed(date),
    times: times.length > 1 ? times.map(typed) : [...times.map(typed), NO_PLACE],
    directions: times.length > 1 ? "sideBySide" : ofOneTime,
    direction: direction
      ? { ...typed(direction), inValues: direction.inValues.join(", "), outValues: direction.outValues.join(", ") }
      : USUAL_DIRECTION,
  };
}

export function layoutOfValues({ code, date, times, directions, direction, ...values }: LayoutValues): PunchLayout {
  const numbered = ({ from, to }: TypedPlace): object => ({ from: from && Number(from), to: to && Number(to) });
  const listed = (text: string): string[] => text.split(",").filter((value) => value.trim() !== "");
  const field = {
    ...numbered(direction),
    inValues: listed(direction.inValues),
    outValues: listed(direction.outValues),
  };

  const layout = parseInput(punchLayout, {
    ...values,
    code: numbered(code),
    date: numbered(date),
    times: (directions === "sideBySide" ? times : times.slice(0, 1)).map(numbered),
    direction: directions === "inField" ? field : null,
  });
  checkPunchLayout(layout);
  return layout;
}
