import { addMonths, monthOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { ensureAccount } from "../../src/features/accounts/sign-in-with-code.ts";
import { createOrganisation } from "../../src/features/organisation/create-organisation.ts";
import { saveProject } from "../../src/features/organisation/save-project.ts";
import { invitePerson } from "../../src/features/people/invite-person.ts";
import type { Runtime } from "../../src/services.ts";
import { CAST, CITIES, DEMO_SIGN_INS, emailOf, FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, TIME_ZONE, type Demo } from "./demo.ts";

const PROJECTS = [
  { code: "ALP-01", name: "Alpina warehouse automation" },
  { code: "ALP-02", name: "Alpina maintenance" },
  { code: "TEV-01", name: "Tevere ticketing platform" },
  { code: "MOL-01", name: "Mole test benches" },
  { code: "INT-01", name: "Training and internal work" },
];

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
    for (const project of PROJECTS) await saveProject(context, { ...project, customerId: null, active: true });

    const sites = await context.db.selectFrom("sites").select(["id", "city"]).execute();
    for (const person of CAST) {
      const id = await invitePerson(context, {
        name: person.name,
        email: emailOf(person.name),
        role: person.role,
        language: Object.values(DEMO_SIGN_INS).includes(emailOf(person.name)) ? "en" : "it",
        managerId: person.manager && personNamed(demo, person.manager).id,
        siteId: sites.find(({ city }) => city === person.city)?.id,
        hireDate: "2023-03-01",
      });
      demo.people.push({ ...person, id });
    }
  });
  return demo;
}
