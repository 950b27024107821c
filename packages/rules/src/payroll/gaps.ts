import type { Translated } from "../language.ts";
import type { PayItem } from "../schedules/pay-items.ts";
import { fits } from "./fixed-width.ts";
import { needsCode } from "./pay-codes.ts";
import { needsOf, ZUCCHETTI_FILE, type FileNeeds, type PayrollFile } from "./payroll-file.ts";
import type { MonthHeader, MonthPayee, PayrollMonth, PersonOutline } from "./payroll-month.ts";
import { PAYROLL_WORDS } from "./words.ts";

export const GAP_KINDS = ["companyCode", "payrollNumber", "payCode", "codiceFiscale", "certificate"] as const;

/** A number or a code that payroll software needs, and that is not set or is too long for its file. */
export interface Gap {
  kind: (typeof GAP_KINDS)[number];
  /** Null for the company code. The name is then the organisation's. */
  personId: string | null;
  name: string;
  what: Translated;
}

interface WrittenValue {
  kind: Gap["kind"];
  value: string | null;
  /** The pay item whose code it is. */
  itemName?: Translated;
}

export function gapsOf(
  { header, people }: PayrollMonth<Omit<PersonOutline, "staffChanges">>,
  file: PayrollFile = ZUCCHETTI_FILE,
): Gap[] {
  const needs = needsOf(file);
  const ofCompany = faultsOf([{ kind: "companyCode", value: header.companyCode }], needs);
  return [
    ...ofCompany.map((fault) => ({ ...fault, personId: null, name: header.organisationName })),
    ...people.flatMap((person) => {
      const used = header.codes.filter(({ key }) => person.keys.includes(key));
      return gapsOfPerson(person, used, needs);
    }),
  ];
}

/** Whether there may be a gap is known without counting the person's month. */
export function mayHaveGaps(payee: Omit<MonthPayee, "staffChanges">, header: MonthHeader, file: PayrollFile): boolean {
  return gapsOfPerson(payee, header.codes, needsOf(file)).length > 0;
}

/** Someone with no time in the month is not sent to payroll software, and so needs nothing. */
function gapsOfPerson(payee: Omit<MonthPayee, "staffChanges">, used: PayItem[], needs: FileNeeds): Gap[] {
  const sent = used.filter(({ item, code }) => needs.holds(item) && (code !== "" || needsCode(item)));
  if (sent.length === 0) return [];

  const values: WrittenValue[] = [
    { kind: "payrollNumber", value: payee.payrollNumber },
    { kind: "codiceFiscale", value: payee.codiceFiscale },
    ...sent.map(({ code, name }): WrittenValue => ({ kind: "payCode", value: code, itemName: name })),
    ...payee.certificates.map(({ number }): WrittenValue => ({ kind: "certificate", value: number })),
  ];
  return faultsOf(values, needs).map((fault) => ({ ...fault, personId: payee.id, name: payee.name }));
}

function faultsOf(values: WrittenValue[], needs: FileNeeds): Pick<Gap, "kind" | "what">[] {
  return values.flatMap((written) => {
    const { kind, value } = written;
    const room = needs.rooms.find((each) => each.field === kind && (!value || !fits(value, each)));
    if (!room) return [];

    const { en, it } = labelOf(written);
    if (!value) return { kind, what: { en, it } };
    return {
      kind,
      what: {
        en: `${en} (${value} is longer than ${room.width} characters)`,
        it: `${it} (${value} supera i ${room.width} caratteri)`,
      },
    };
  });
}

function labelOf({ kind, itemName }: WrittenValue): Translated {
  const { en, it } = PAYROLL_WORDS[kind];
  return itemName ? { en: `${en}: ${itemName.en}`, it: `${it}: ${itemName.it}` } : { en, it };
}
