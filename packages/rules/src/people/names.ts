import { personKey } from "../imports/find-person.ts";
import { betterSpelling } from "../imports/finders.ts";
import { MAX_NAME_LENGTH } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";
import { foldText } from "../search.ts";

export interface Names {
  /** What colleagues see. The person may choose it. */
  name: string;
  /** What payroll gets. Only HR changes it. */
  legalName: string;
  /** These two make up the legal name. Both are null if it was entered as one text. */
  givenName: string | null;
  surname: string | null;
}

interface NamesInput {
  name?: string | null;
  givenName?: string | null;
  surname?: string | null;
}

export const NO_NAMES: Names = { name: "", legalName: "", givenName: null, surname: null };

/** A person's names once HR has saved them. The shown name follows the legal one, unless it was chosen to differ. */
export function namesAfter(stored: Names, input: NamesInput): Names {
  const shown = input.name ?? stored.name;
  if (shown && !input.givenName && !input.surname) return withWholeName(stored, shown);

  const givenName = input.givenName ?? stored.givenName;
  const surname = input.surname === undefined ? stored.surname : input.surname;
  if (!givenName) throw new Refusal("REQUIRED", { field: "givenName" });
  const legalName = surname ? `${givenName} ${surname}` : givenName;
  if (legalName.length > MAX_NAME_LENGTH) {
    throw new Refusal("TEXT_TOO_LONG", { field: "surname", values: { limit: MAX_NAME_LENGTH } });
  }
  return { name: shown === stored.legalName ? legalName : shown, legalName, givenName, surname };
}

/** For a name that HR gives as one text. A new one is the legal name too. */
export function withWholeName({ name: shown, legalName, givenName, surname }: Names, name: string): Names {
  if (name === shown) return { name, legalName, givenName, surname };

  // A part that is still there shows where the new name splits.
  const whole = { name, legalName: name };
  if (surname && name.endsWith(` ${surname}`)) {
    return { ...whole, givenName: name.slice(0, -surname.length).trim(), surname };
  }
  if (givenName && name.startsWith(`${givenName} `)) {
    return { ...whole, givenName, surname: name.slice(givenName.length).trim() };
  }
  return { ...whole, givenName: null, surname: null };
}

/** A person's names once a list has been imported. It corrects the legal name, and leaves a chosen one alone. */
export function namesFromList(stored: Names, listed: Omit<Names, "legalName">): Names {
  const hasChosen = stored.name !== stored.legalName;
  // Only a list that keeps the surname apart knows the order of a name.
  const keyOf = listed.surname ? foldText : personKey;
  const isChosenName = hasChosen && keyOf(listed.name) === keyOf(stored.name);
  if (isChosenName || betterSpelling(stored.legalName, listed.name, keyOf) !== listed.name) return stored;

  const { givenName, surname } = listed.surname
    ? listed
    : withWholeName({ ...stored, name: stored.legalName }, listed.name);
  return { name: hasChosen ? stored.name : listed.name, legalName: listed.name, givenName, surname };
}

/** The legal name, if the person goes by another. */
export function replacedNameOf({ name, legalName }: Names): string | null {
  return name === legalName ? null : legalName;
}

/** What a form starts with. For a name that was entered as one text it is a guess, which HR checks. */
export function suggestedParts({ legalName, givenName, surname }: Names): { givenName: string; surname: string } {
  if (givenName) return { givenName, surname: surname ?? "" };
  const [first = "", ...rest] = legalName.split(" ");
  return { givenName: first, surname: rest.join(" ") };
}
