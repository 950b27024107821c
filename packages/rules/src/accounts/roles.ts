import type { Translated } from "../language.ts";
import type { Permission, Scope } from "./permissions.ts";

export const ROLES = ["employee", "manager", "hr", "siteHr", "finance", "payroll"] as const;

export type Role = (typeof ROLES)[number];

interface RoleDefinition {
  name: Translated;
  description: Translated;
  /** Whether its holders are employed by the company. */
  employed: "always" | "optionally" | "never";
  grants: Partial<Record<Scope, Permission[]>>;
}

/** Whoever is employed has these over themselves, whatever their role. */
export const OWN_WORK: Permission[] = [
  "home.view",
  "directory.view",
  "calendar.view",
  "files.upload",
  "approvals.takePart",
  "attendance.clock",
  "attendance.view",
  "attendance.correct",
  "timesheets.enter",
  "timesheets.view",
  "timesheets.import",
  "leave.request",
  "leave.view",
  "expenses.claim",
  "expenses.view",
  "trips.request",
  "trips.view",
  "payments.view",
  "bankAccounts.manage",
];

const SUPERVISION: Permission[] = [
  "attendance.view",
  "extraTime.decide",
  "roster.plan",
  "timesheets.view",
  "leave.view",
  "expenses.view",
  "trips.view",
  "trips.manage",
  "recharge.review",
  "reports.run",
];

/** What people without an e-mail address cannot do themselves. */
const ON_THEIR_BEHALF: Permission[] = ["attendance.correct", "leave.request"];

const STAFF_ADMINISTRATION: Permission[] = [
  "people.manage",
  "approvals.decideAny",
  "attendance.correct",
  "attendance.manage",
  "kiosks.manage",
  "timesheets.manage",
  "leave.request",
  "leave.manage",
  "expenses.amend",
];

const COMPANY_ADMINISTRATION: Permission[] = [
  "organisation.manage",
  "audit.view",
  "apiKeys.manage",
  "people.import",
  "people.export",
  "people.erase",
  "attendance.import",
  "timesheets.import",
  "payroll.view",
  "payroll.manage",
  "payslips.deliver",
  "payslips.manage",
];

const PAYING_AND_BILLING: Permission[] = [
  "payments.view",
  "payments.manage",
  "bankAccounts.manage",
  "recharge.bill",
  "billingRates.manage",
  "costRates.manage",
];

/** All that a role means. Other code asks for a permission through `access.ts`, and never for a role's name. */
export const ROLE_TABLE: Record<Role, RoleDefinition> = {
  employee: {
    name: { en: "Employee", it: "Dipendente" },
    description: { en: "Keeps their own records and sends requests", it: "Gestisce i propri dati e invia richieste" },
    employed: "always",
    grants: {},
  },
  manager: {
    name: { en: "Manager", it: "Responsabile" },
    description: { en: "Also approves for their team", it: "In più approva le richieste del suo team" },
    employed: "always",
    grants: { team: ["team.lead", ...SUPERVISION], teamWithoutEmail: ON_THEIR_BEHALF },
  },
  hr: {
    name: { en: "HR", it: "Risorse umane" },
    description: { en: "Sees and sets up everything", it: "Vede e configura tutto" },
    employed: "always",
    grants: {
      team: ["team.lead"],
      everyone: [...SUPERVISION, ...STAFF_ADMINISTRATION, ...COMPANY_ADMINISTRATION, ...PAYING_AND_BILLING],
    },
  },
  siteHr: {
    name: { en: "Site HR", it: "Risorse umane di sede" },
    description: {
      en: "Sees and decides for the people of some sites",
      it: "Vede e decide per le persone di alcune sedi",
    },
    employed: "always",
    grants: {
      team: ["team.lead", ...SUPERVISION],
      teamWithoutEmail: ON_THEIR_BEHALF,
      sites: [...SUPERVISION, ...STAFF_ADMINISTRATION],
    },
  },
  finance: {
    name: { en: "Finance", it: "Contabilità" },
    description: {
      en: "Sees expenses, pays and bills, but sees no absences",
      it: "Vede le spese, paga e fattura, ma non vede le assenze",
    },
    employed: "optionally",
    grants: {
      everyone: [
        "directory.view",
        "files.upload",
        "expenses.view",
        "trips.view",
        "recharge.review",
        "reports.run",
        ...PAYING_AND_BILLING,
      ],
    },
  },
  payroll: {
    name: { en: "Payroll consultant", it: "Consulente del lavoro" },
    description: { en: "Only downloads attendance and documents", it: "Scarica soltanto presenze e documenti" },
    employed: "never",
    grants: { everyone: ["payroll.view", "payroll.receive", "payslips.deliver"] },
  },
};
