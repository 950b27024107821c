import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { isEmployedAs } from "@hr/rules/people/role-choice";
import { DEFAULT_PATTERN } from "@hr/rules/people/terms";
import type { MemberContext } from "../../src/context/context.ts";
import { acceptInvitation } from "../../src/features/accounts/memberships.ts";
import { ensureAccount } from "../../src/features/accounts/sign-in-with-code.ts";
import { createOrganisation } from "../../src/features/organisation/create-organisation.ts";
import { saveNamedRecord } from "../../src/features/organisation/save-named-record.ts";
import { invitePerson } from "../../src/features/people/invite-person.ts";
import { savePerson } from "../../src/features/people/save-person.ts";
import { saveTerms } from "../../src/features/people/save-terms.ts";
import { saveProject } from "../../src/features/projects/save-project.ts";
import type { Runtime } from "../../src/services.ts";
import { CAST, CITIES, DEMO_SIGN_INS, emailOf, FOUNDER, particularsOf } from "./cast.ts";
import { act, localTime, personNamed, TIME_ZONE, type Demo } from "./demo.ts";

const PROJECTS_BY_CUSTOMER = {
  "Alpina Logistica": [
    { code: "ALP-01", name: "Alpina warehouse automation" },
    { code: "ALP-02", name: "Alpina maintenance" },
  ],
  "Tevere Trasporti": [{ code: "TEV-01", name: "Tevere ticketing platform" }],
  "Mole Motori": [{ code: "MOL-01", name: "Mole test benches" }],
};
const INTERNAL_PROJECT = { code: "INT-01", name: "Training and internal work" };

const PROFILES_BY_ROLE = { employee: "Engineers", manager: "Team leads", hr: "Office staff" };

const MORNINGS = DEFAULT_PATTERN.map(({ morning }) => ({ morning, afternoon: 0 }));
const UNUSUAL_TERMS = new Map([
  ["Irene Sala", { pattern: MORNINGS, exemptFromClocking: false }],
  ["Stefano Ferrero", { pattern: DEFAULT_PATTERN, exemptFromClocking: true }],
]);

const HIRE_DATE = "2023-03-01";

/** The organisation, its projects and its people, as they stood on the first day of last month. */
export async function seedCompany(runtime: Runtime): Promise<Demo> {
  const today = dateInZone(runtime.clock(), TIME_ZONE);
  const period = { start: `${addMonths(monthOf(today), -1)}-01`, end: today };
  const founding = localTime(period.start, "06:00");

  const email = emailOf(FOUNDER.name);
  const account = { accountId: await ensureAccount(runtime, email), email };
  const { orgId, memberId } = await createOrganisation({ ...runtime, clock: () => founding }, account, {
    founderName: FOUNDER.name,
    language: "en",
    name: "Aurora Ingegneria",
    country: "IT",
    timeZone: TIME_ZONE,
    currency: "EUR",
    clocksPerDay: 4,
    sites: CITIES.map((city) => ({ name: city, city })),
  });

  const founder = { ...FOUNDER, id: memberId };
  const demo: Demo = { runtime, orgId, period, people: [founder] };
  await act(demo, founder, founding, async (context) => {
    await seedProjects(context);
    await seedPeople(context, demo);
  });
  for (const { id, name } of demo.people) {
    await acceptInvitation(runtime.database.owner, await ensureAccount(runtime, emailOf(name)), id);
  }
  return demo;
}

async function seedProjects(context: MemberContext): Promise<void> {
  for (const [name, projects] of Object.entries(PROJECTS_BY_CUSTOMER)) {
    const customerId = await saveNamedRecord(context, "customers", { name, active: true });
    for (const project of projects) await saveProject(context, { ...project, customerId, active: true });
  }
  await saveProject(context, { ...INTERNAL_PROJECT, customerId: null, active: true });
}

async function seedPeople(context: MemberContext, demo: Demo): Promise<void> {
  const profileIds = new Map<string, string>();
  for (const [role, name] of Object.entries(PROFILES_BY_ROLE)) {
    profileIds.set(role, await saveNamedRecord(context, "profiles", { name, active: true }));
  }
  await savePerson(context, {
    id: context.member.id,
    name: FOUNDER.name,
    ...particularsOf(FOUNDER),
    email: emailOf(FOUNDER.name),
    language: "en",
    managerId: null,
    profileId: profileIds.get(FOUNDER.role) ?? null,
    payrollNumber: payrollNumber(1),
    hireDate: HIRE_DATE,
    leavingDate: null,
  });

  const sites = await context.db.selectFrom("sites").select(["id", "city"]).execute();
  for (const person of CAST) {
    const siteId = sites.find(({ city }) => city === person.city)?.id;
    const id = await invitePerson(context, {
      ...particularsOf(person),
      email: emailOf(person.name),
      role: person.role,
      employed: person.employed,
      managedSiteIds: siteId ? [siteId] : [],
      language: Object.values(DEMO_SIGN_INS).includes(emailOf(person.name)) ? "en" : "it",
      managerId: person.manager && personNamed(demo, person.manager).id,
      siteId,
      profileId: profileIds.get(person.role),
      payrollNumber: isEmployedAs(person) ? payrollNumber(demo.people.length + 1) : null,
      hireDate: HIRE_DATE,
    });
    const terms = UNUSUAL_TERMS.get(person.name);
    if (siteId && terms) await saveTerms(context, { memberId: id, validFrom: FROM_THE_START, siteId, ...terms });
    demo.people.push({ ...person, id });
  }
}

function payrollNumber(position: number): string {
  return String(position).padStart(5, "0");
}
