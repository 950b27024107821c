import type { Translated } from "../language.ts";
import { usesProjects, type Flags } from "../organisation/areas.ts";

export const KEY_PERMISSIONS = [
  "sendPunches",
  "readPeople",
  "readAttendance",
  "readTimesheets",
  "readExpenses",
  "readPayroll",
  "saveProjects",
] as const;

export type KeyPermission = (typeof KEY_PERMISSIONS)[number];

interface KeyPermissionDefinition {
  name: Translated;
  hint: Translated;
  /** By default, to every organisation. */
  isOffered?: (flags: Flags) => boolean;
  /** The queries and mutations that it opens. */
  operations: string[];
}

const PROJECT_QUERIES = ["projects", "project", "customers", "customer"];

/**
 * All that a key can ever do. An operation that is not listed is closed to every key. List none that changes a
 * person's rights or address, acts on an account, decides a request or moves money: a key would do it as its maker.
 */
export const KEY_PERMISSION_TABLE: Record<KeyPermission, KeyPermissionDefinition> = {
  sendPunches: {
    name: { en: "Send punches", it: "Inviare timbrature" },
    hint: { en: "For anyone, as a gate or a terminal does.", it: "Per chiunque, come fa un tornello o un terminale." },
    isOffered: ({ areas }) => areas.includes("clocking"),
    operations: ["sendPunches"],
  },
  readPeople: {
    name: { en: "Read the staff list", it: "Leggere l'elenco del personale" },
    hint: {
      en: "With e-mail addresses, tax codes and identification numbers.",
      it: "Con indirizzi e-mail, codici fiscali e numeri identificativi.",
    },
    operations: ["people", "person", "sites", "departments"],
  },
  readAttendance: {
    name: { en: "Read attendance and leave", it: "Leggere presenze e assenze" },
    hint: {
      en: "Everyone's days, balances and absences, sickness too.",
      it: "Giornate, saldi e assenze di tutti, compresa la malattia.",
    },
    operations: [
      "teamPresence",
      "teamAttendance",
      "attendanceMonth",
      "attendanceDay",
      "teamCalendar",
      "leaveRequests",
      "leaveBalances",
      "teamLeaveBalances",
    ],
  },
  readTimesheets: {
    name: { en: "Read timesheets", it: "Leggere i fogli ore" },
    hint: { en: "Everyone's hours by project, with their notes.", it: "Le ore di tutti per progetto, con le note." },
    isOffered: ({ areas }) => areas.includes("timesheets"),
    operations: ["teamWeeks", "timesheetReview", ...PROJECT_QUERIES],
  },
  readExpenses: {
    name: { en: "Read expenses", it: "Leggere le spese" },
    hint: {
      en: "Everyone's expense reports and receipts, but no bank accounts.",
      it: "Note spese e ricevute di tutti, ma non i conti bancari.",
    },
    isOffered: ({ areas }) => areas.includes("expenses"),
    operations: ["expenseReports", "expenseReport", "expense", "receiptLink", "expenseCategories"],
  },
  readPayroll: {
    name: { en: "Download payroll months", it: "Scaricare i mesi per le paghe" },
    hint: {
      en: "The figures and files that the payroll consultant gets, but no payslips.",
      it: "I dati e i file che riceve il consulente del lavoro, ma non i cedolini.",
    },
    operations: ["payrollMonth", "payrollPeople", "payrollPerson", "exportAttendance", "export"],
  },
  saveProjects: {
    name: { en: "Add and change projects", it: "Aggiungere e modificare progetti" },
    hint: { en: "Their customers and budgets too.", it: "Anche i loro clienti e budget." },
    isOffered: usesProjects,
    operations: ["saveProject", "saveCustomer", ...PROJECT_QUERIES],
  },
};

/** A key's permissions are stored as text. One that this release does not know opens nothing. */
export function knownPermissions(stored: readonly string[]): KeyPermission[] {
  return KEY_PERMISSIONS.filter((permission) => stored.includes(permission));
}

export function keyMayCall(permissions: readonly string[], operation: string): boolean {
  return knownPermissions(permissions).some((each) => KEY_PERMISSION_TABLE[each].operations.includes(operation));
}

export function offeredPermissions(flags: Flags): KeyPermission[] {
  return KEY_PERMISSIONS.filter((permission) => KEY_PERMISSION_TABLE[permission].isOffered?.(flags) ?? true);
}
