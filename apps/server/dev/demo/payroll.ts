import { randomUUID } from "node:crypto";
import { addDays, monthOf, periodOfMonth, weekOf, type Period } from "@hr/rules/calendar/dates";
import { STARTING_LAYOUT } from "@hr/rules/payroll/layout";
import type { MemberContext, Task } from "../../src/context/context.ts";
import { writePdf } from "../../src/exports/pdf.ts";
import { loadPunches } from "../../src/features/attendance/punches.ts";
import { requestCorrection } from "../../src/features/attendance/request-correction.ts";
import { closeMonth } from "../../src/features/payroll/closing/close-month.ts";
import { letConsultantKeepCodes } from "../../src/features/payroll/codes/access.ts";
import { insertDocument } from "../../src/features/payroll/documents/add-document.ts";
import { documentKey } from "../../src/features/payroll/documents/queries.ts";
import { chooseUsualFile } from "../../src/features/payroll/files/usual-file.ts";
import { addLayout } from "../../src/features/payroll/layouts/save-layout.ts";
import { savePayrollSettings } from "../../src/features/payroll/settings.ts";
import { FOUNDER } from "./cast.ts";
import { decideRequest } from "./decide-request.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

const DOCUMENTS = [
  {
    title: "Smart-working agreement",
    text: "Each employee may work away from the office on eight days a month. Such a day earns no meal voucher.",
    sharedWithPayroll: true,
  },
  {
    title: "Part-time contract, Irene Sala",
    text: "Irene Sala works four hours each morning, Monday to Friday.",
    sharedWithPayroll: true,
  },
  {
    title: "Draft on-call policy",
    text: "For discussion: who answers customers at weekends, and how that time is paid.",
    sharedWithPayroll: false,
  },
];

/** Last month is closed. A forgotten Saturday's work arrives afterwards, and shows as a difference. */
export async function seedPayroll(demo: Demo): Promise<void> {
  const hr = personNamed(demo, FOUNDER.name);
  const month = monthOf(demo.period.start);
  const { start, end } = periodOfMonth(month);

  await act(demo, hr, localTime(start, "10:00"), async (context) => {
    await savePayrollSettings(context, { companyCode: "000145" });
    await letConsultantKeepCodes(context, true);
    await seedDocuments(context);
  });
  await act(demo, personNamed(demo, "Roberto Fontana"), localTime(start, "15:00"), async (context) => {
    await addLayout(context, {
      ...STARTING_LAYOUT,
      name: "Studio Fontana totals",
      rows: "monthly",
      kind: "fixedWidth",
    });
    await chooseUsualFile(context, { format: "zucchetti" });
  });
  await leaveADayUnexplained(demo, { start, end });
  const closedAt = localTime(addDays(end, 4), "11:00");
  const inTransaction: Task["inTransaction"] = (work) => act(demo, hr, closedAt, work);
  await closeMonth({ runtime: demo.runtime, inTransaction, commit: inTransaction }, month);

  const saturday = addDays(weekOf(addDays(start, 10)).start, 5);
  const requestId = await act(demo, personNamed(demo, "Sara Colombo"), localTime(addDays(end, 5), "09:00"), (context) =>
    requestCorrection(context, {
      date: saturday,
      punches: [
        { kind: "in", time: "09:00" },
        { kind: "out", time: "12:30" },
      ],
      replacesIds: [],
      reason: "I was called in for the release and forgot to clock.",
    }),
  );
  await decideRequest(demo, requestId, localTime(addDays(end, 5), "11:00"));
}

/** Someone takes back their last day's punches, and has yet to ask for leave in their place. */
async function leaveADayUnexplained(demo: Demo, month: Period): Promise<void> {
  const nextDay = addDays(month.end, 1);
  const requestId = await act(
    demo,
    personNamed(demo, "Andrei Popescu"),
    localTime(nextDay, "09:00"),
    async (context) => {
      const punches = await loadPunches(context.db, context.member.id, month);
      const date = punches.at(-1)?.workDate ?? month.end;
      const replacesIds = punches.filter(({ workDate }) => workDate === date).map(({ id }) => id);
      return requestCorrection(context, {
        date,
        punches: [],
        replacesIds,
        reason: "I clocked by mistake on a day off.",
      });
    },
  );
  await decideRequest(demo, requestId, localTime(nextDay, "11:00"));
}

async function seedDocuments(context: MemberContext): Promise<void> {
  for (const { title, text, sharedWithPayroll } of DOCUMENTS) {
    const content = [{ text: title, fontSize: 18, bold: true }, text];
    const bytes = await writePdf({ title, language: "en", footer: context.organisation.name, content });
    const id = randomUUID();
    await context.runtime.files.write(documentKey(context, id), bytes);
    await insertDocument(context, { id, fileName: `${title}.pdf` }, { title, sharedWithPayroll });
  }
}
