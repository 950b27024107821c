// One person's whole time at a company, with their particulars in as many places as the product lets them reach.
import { aDelegation, approve, reject } from "@hr/testing/approvals";
import { aCorrection, somePunches } from "@hr/testing/attendance";
import { aCard, aCharge, MARK_PRIVATE } from "@hr/testing/cards";
import { aMileageRate, anExpense, aSubmittedReport, JOURNEY } from "@hr/testing/expenses";
import { importDocument } from "@hr/testing/imports";
import { ISSUE_PIN, PRINT_BADGE } from "@hr/testing/kiosks";
import { aLeaveRequest, anApprovedLeave, aSickNote } from "@hr/testing/leave";
import { aCustomer } from "@hr/testing/organisation";
import { closeMonth, EXPORT_ATTENDANCE, EXPORT_SHEET, SHARE_RUN_TOTALS } from "@hr/testing/payroll";
import { payslipsSaying, PUBLISH_DELIVERY, uploadDelivery } from "@hr/testing/payslips";
import { changePerson, changeRole, deactivate, renameSelf } from "@hr/testing/people";
import { attlog, startPunchImport } from "@hr/testing/punch-files";
import { aReceipt } from "@hr/testing/receipts";
import { BILL_STATEMENT } from "@hr/testing/recharge";
import { aBankAccount, amend, aRun, MARK_RUN_PAID, payEveryone, savePayer } from "@hr/testing/reimbursements";
import { aTimeEntry } from "@hr/testing/timesheets";
import { aTracker } from "@hr/testing/tracker";
import { aClosedTrip, aPrepaidHotel } from "@hr/testing/trips";
import { START } from "./fixtures.ts";
import { sendWithHeaders } from "./send-with-headers.ts";

// No other test uses these, so a search of the whole database finds only hers.
const MAIDEN_NAME = "Zelinda Quarantotti";
const LEGAL_NAME = "Zelinda Malaspina";
const CHOSEN_NAME = "Zelly Malaspina";
const EMAIL = "zq1980@private.example";
const TAX_CODE = "QRNZND80A41Z999J";
const IBAN = "DE86370400440548151623";
const BADGE = "ZB48151623";
const CERTIFICATE = "CERT271828";
const HOME = "Via dei Glicini 48";

/** What must not be found afterwards, beside the address that the company gave her. */
export const PARTICULARS = [
  "Zelinda",
  "Zelly",
  "Quarantotti",
  "Malaspina",
  EMAIL,
  TAX_CODE,
  IBAN,
  BADGE,
  CERTIFICATE,
  HOME,
];

/** Gives the company's employee such a life, up to her leaving on the test's first day. */
export async function aWorkingLife(server, company) {
  const { hr, employee } = company;
  await changePerson(hr, employee, {
    name: MAIDEN_NAME,
    codiceFiscale: TAX_CODE,
    payrollNumber: "48",
    badgeNumber: BADGE,
  });
  await someTime(server, company);
  const money = await someMoney(company);
  await closeMonth(hr);

  await changePerson(hr, employee, { name: LEGAL_NAME });
  await renameSelf(employee, CHOSEN_NAME);
  await aSpellInHr(company);
  await someDocuments(server, company);

  // These e-mails stay in the queue.
  await changePerson(hr, employee, { email: EMAIL });
  await reject(company.manager, await aLeaveRequest(employee, { start: "2027-02-15" }), "Sorry, Zelinda.");
  await aDelegation(company.manager, employee);
  await deactivate(hr, employee);
  return { leaver: { id: employee.id, name: CHOSEN_NAME }, ...money };
}

async function someTime(server, company) {
  const { hr, manager, employee, colleague } = company;
  await hr.send(ISSUE_PIN, { memberId: employee.id });
  await somePunches(employee, ["2027-02-22T08:00:00Z", "2027-02-22T16:00:00Z"], START);
  await startPunchImport(hr, attlog(`${BADGE} 2027-02-23 09:00:00 in`, `${BADGE} 2027-02-23 17:00:00 out`));
  await approve(manager, await aCorrection(employee, { reason: `I was at ${HOME}.` }));
  await aSickNote(employee, { start: "2027-02-24", certificate: CERTIFICATE, note: `At ${HOME}.` });
  await anApprovedLeave(employee, manager, { start: "2027-02-25", note: "The Quarantotti family meets." });
  await aTracker({ server, company }, [{ name: MAIDEN_NAME }]);
  await aTimeEntry(employee, { note: "Zelinda's notes" });
  await aTimeEntry(colleague, { note: "Handover from QUARANTOTTI ZELINDA" });
}

async function someMoney(company) {
  const { hr, manager, employee, colleague } = company;
  await savePayer(hr);
  await aMileageRate(hr);
  await aBankAccount(employee, { holder: MAIDEN_NAME, iban: IBAN });
  await aCard(company, { lastFour: "4848", label: "Zelinda's card" });
  await hr.send(MARK_PRIVATE, { chargeId: await aCharge(company, { amount: "9.00", merchant: `BAR ${HOME}` }) });
  const hotel = { ...(await aPrepaidHotel(employee)), description: "A room for Zelinda" };
  await aClosedTrip(company, { destination: HOME, purpose: "Zelinda's course", prepaidItems: [hotel] });
  await anExpense(colleague, { note: `Lunch with ${MAIDEN_NAME}` });

  const customerId = await aCustomer(hr);
  const dinner = await anExpense(employee, { merchant: "Osteria Quarantotti", customerId, rechargeable: true });
  await aReceipt(employee, dinner, await payslipsSaying(`Invoice to ${MAIDEN_NAME}`));
  const drive = await anExpense(employee, { category: "Mileage", amount: null, journey: { ...JOURNEY, from: HOME } });
  await approve(manager, await aSubmittedReport(employee, [dinner, drive], "Zelinda, March"));
  await amend(hr, dinner, { amount: 15_00 });
  const scope = { customerId, start: "2027-03-01", end: "2027-03-31" };
  const statementId = await hr.send(BILL_STATEMENT, { scope, total: 15_00 });
  const runId = await payEveryone(hr);

  await approve(manager, await aSubmittedReport(employee, [await anExpense(employee, { amount: 7_00 })]));
  const id = await aRun(hr, { route: "payroll" });
  await hr.send(SHARE_RUN_TOTALS, { id });
  await hr.send(MARK_RUN_PAID, { id, date: "2027-03-01" });
  return { runId, statementId, dinner };
}

/** Her name gets into other people's records. */
async function aSpellInHr({ hr, employee, colleague }) {
  await changeRole(hr, employee, "hr");
  await changePerson(hr, colleague, { managerId: employee.id });
  await anApprovedLeave(colleague, employee);
  await closeMonth(employee);
  await changeRole(hr, employee, "employee");
}

async function someDocuments(server, { hr, employee }) {
  const letter = { kind: "other", title: "A letter to Zelinda", recipientId: employee.id };
  const deliveries = [
    await uploadDelivery(hr, await payslipsSaying(`${LEGAL_NAME} ${TAX_CODE}`)),
    await uploadDelivery(hr, await payslipsSaying(HOME), letter),
  ];
  await hr.send(EXPORT_ATTENDANCE);
  await hr.send(EXPORT_SHEET, { month: "2027-02", memberId: employee.id });
  await hr.send(PRINT_BADGE, { memberId: employee.id });
  await server.runJobs();
  for (const id of deliveries) await hr.send(PUBLISH_DELIVERY, { id });

  const uploadId = await hr.upload(`Name,E-mail,Department\n${LEGAL_NAME},${employee.email},Sales`);
  const input = { uploadId, apply: true };
  await sendWithHeaders(server, hr, { "idempotency-key": "1" }, importDocument("importPeople"), { input });
}
