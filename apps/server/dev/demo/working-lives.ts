import { addDays } from "@hr/rules/calendar/dates";
import type { PersonInput } from "@hr/rules/people/inputs";
import type { MemberContext } from "../../src/context/context.ts";
import { deactivatePerson } from "../../src/features/people/deactivate-person.ts";
import { invitePerson } from "../../src/features/people/invite-person.ts";
import { loadPerson } from "../../src/features/people/queries.ts";
import { reactivatePerson } from "../../src/features/people/reactivate-person.ts";
import { savePerson } from "../../src/features/people/save-person.ts";
import { emailOf, FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

/** A manager who will leave, an address that is changing, someone who has worked two summers, and a leaver of long ago. */
export async function seedWorkingLives(demo: Demo): Promise<void> {
  const { start, end: today } = demo.period;
  const idOf = (name: string): string => personNamed(demo, name).id;

  await act(demo, personNamed(demo, FOUNDER.name), localTime(start, "06:30"), async (context) => {
    await change(context, idOf("Francesca Romano"), {
      leavingDate: addDays(today, 180),
      successorId: idOf("Laura Ricci"),
    });
    await change(context, idOf("Hannah Weiß"), { email: emailOf("Hannah Berger") });
    await change(context, idOf("Giulia Rossi"), { codiceFiscale: "RSSGLI90A41Z999C" });
    await seedSeasonalWorker(context);
    await seedLeaverToErase(context);
  });
}

async function change(context: MemberContext, id: string, changes: Partial<PersonInput>): Promise<void> {
  await savePerson(context, { ...(await loadPerson(context, id)), ...changes });
}

async function seedSeasonalWorker(context: MemberContext): Promise<void> {
  const id = await invitePerson(context, {
    givenName: "Pietro",
    surname: "Longo",
    email: emailOf("Pietro Longo"),
    role: "employee",
    language: "it",
    hireDate: "2023-06-01",
  });
  await deactivatePerson(context, { id, leavingDate: "2023-08-31" });
  await reactivatePerson(context, { id, hireDate: "2024-06-03" });
  await deactivatePerson(context, { id, leavingDate: "2024-08-30" });
}

async function seedLeaverToErase(context: MemberContext): Promise<void> {
  const id = await invitePerson(context, {
    givenName: "Aldo",
    surname: "Bellandi",
    email: emailOf("Aldo Bellandi"),
    role: "employee",
    language: "it",
    hireDate: "2009-09-01",
  });
  await deactivatePerson(context, { id, leavingDate: "2014-06-30" });
}
