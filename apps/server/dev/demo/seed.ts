import { endSessions, startSession } from "../../src/features/accounts/sessions.ts";
import { setPassword } from "../../src/features/accounts/set-password.ts";
import { ensureAccount } from "../../src/features/accounts/sign-in-with-code.ts";
import type { Runtime } from "../../src/services.ts";
import { seedApiKeys } from "./api-keys.ts";
import { seedApprovals } from "./approvals.ts";
import { seedAttendance } from "./attendance.ts";
import { seedCards } from "./cards.ts";
import { DEMO_PASSWORD, DEMO_SIGN_INS } from "./cast.ts";
import { seedCompany } from "./company.ts";
import { seedExpenses } from "./expenses.ts";
import { seedExtraTime } from "./extra-time.ts";
import { seedKiosk } from "./kiosk.ts";
import { seedLeave } from "./leave.ts";
import { seedLogo } from "./logo.ts";
import { seedMail } from "./mail.ts";
import { seedMissingOuts } from "./month-grid.ts";
import { readOldNotices } from "./notifications.ts";
import { seedPayroll } from "./payroll.ts";
import { seedPayslips } from "./payslips.ts";
import { seedPlant } from "./plant.ts";
import { seedProjects } from "./projects.ts";
import { seedPunchFiles } from "./punch-files.ts";
import { seedRates } from "./rates.ts";
import { seedRecharge } from "./recharge.ts";
import { seedReports } from "./reports.ts";
import { seedTimesheets } from "./timesheets.ts";
import { closeOldTrips, seedTrips } from "./trips.ts";
import { seedWorkingLives } from "./working-lives.ts";

/** Fills an empty database with a company and its history, through the real actions. */
export async function seedDemoOnce(runtime: Runtime): Promise<void> {
  const db = runtime.database.owner;
  if (await db.selectFrom("organisations").select("id").limit(1).executeTakeFirst()) return;
  console.log("Making the demo company…");

  const demo = await seedCompany(runtime);
  await seedLogo(demo);
  await seedApiKeys(demo);
  await seedApprovals(demo);
  await seedWorkingLives(demo);
  await seedLeave(demo);
  await seedTrips(demo);
  await seedExpenses(demo);
  await seedCards(demo);
  await seedAttendance(demo);
  await seedExtraTime(demo);
  await seedTimesheets(demo);
  await seedProjects(demo);
  await closeOldTrips(demo);
  await seedRates(demo);
  await seedRecharge(demo);
  await seedPlant(demo);
  await seedPunchFiles(demo);
  await seedKiosk(demo);
  await seedMissingOuts(demo);
  await seedPayslips(demo);
  await seedPayroll(demo);
  await seedReports(demo);
  await readOldNotices(demo);
  for (const email of Object.values(DEMO_SIGN_INS)) await giveDemoPassword(runtime, email);
  await seedMail(demo);
}

async function giveDemoPassword(runtime: Runtime, email: string): Promise<void> {
  const accountId = await ensureAccount(runtime, email);
  const { session } = await startSession(runtime, {
    accountId,
    device: { client: "web", name: "Demo" },
    provedByCode: true,
  });
  await setPassword(runtime, session, { password: DEMO_PASSWORD });
  await endSessions(runtime.database.owner, [session.id]);
}
