import type { Role } from "@hr/rules/accounts/roles";

export const DEMO_PASSWORD = "demo-password";
export const CITIES = ["Milano", "Roma", "Torino"] as const;
export const DEPARTMENTS = { Milano: "Automation", Roma: "Software", Torino: "Testing", Verona: "Production" };

export interface CastMember {
  name: string;
  role: Role;
  city: (typeof CITIES)[number] | "Verona";
  department?: string;
  manager?: string;
  employed?: boolean;
}

export const FOUNDER: CastMember = { name: "Elena Conti", role: "hr", city: "Milano" };

function team(manager: string, city: CastMember["city"], names: string[]): CastMember[] {
  const department = DEPARTMENTS[city];
  const reports = names.map((name): CastMember => ({ name, role: "employee", city, department, manager }));
  return [{ name: manager, role: "manager", city, department, manager: FOUNDER.name }, ...reports];
}

/** Everyone but the founder. A manager comes before their team. */
export const CAST: CastMember[] = [
  { name: "Paolo Gallo", role: "hr", city: "Milano", manager: FOUNDER.name },
  ...team("Marco Bianchi", "Milano", [
    "Giulia Rossi",
    "Luca Ferrari",
    "Sara Colombo",
    "Niccolò Villa",
    "Amina El Idrissi",
    "Tommaso Riva",
    "Mei Lin Zhou",
    "Irene Sala",
  ]),
  ...team("Francesca Romano", "Roma", [
    "Davide Esposito",
    "Chiara De Luca",
    "Andrei Popescu",
    "Valentina Proietti",
    "Matteo D'Angelo",
    "Noemi Mancini",
  ]),
  ...team("Stefano Ferrero", "Torino", [
    "Alice Giordano",
    "Federico Bruno",
    "Hannah Weiß",
    "Simone Martino",
    "Beatrice Gatti",
  ]),
  { name: "Laura Ricci", role: "siteHr", city: "Roma", manager: FOUNDER.name },
  { name: "Carla Neri", role: "finance", city: "Milano", employed: false },
  { name: "Roberto Fontana", role: "payroll", city: "Milano" },
];

export function emailOf(name: string): string {
  const letters = name
    .normalize("NFD")
    .replace("ß", "ss")
    .replace(/[^a-z ]/gi, "");
  return `${letters.toLowerCase().replace(" ", ".").replaceAll(" ", "")}@aurora.example`;
}

export const DEMO_SIGN_INS = {
  employee: emailOf("Giulia Rossi"),
  manager: emailOf("Marco Bianchi"),
  hr: emailOf(FOUNDER.name),
  siteHr: emailOf("Laura Ricci"),
  finance: emailOf("Carla Neri"),
  payroll: emailOf("Roberto Fontana"),
  worker: emailOf("Anna Zanetti"),
  shiftLead: emailOf("Giorgio Moretti"),
};

export function particularsOf({
  name,
  department = "Administration",
}: CastMember): Record<"givenName" | "surname" | "department", string> {
  const split = name === "Mei Lin Zhou" ? name.lastIndexOf(" ") : name.indexOf(" ");
  return { givenName: name.slice(0, split), surname: name.slice(split + 1), department };
}
