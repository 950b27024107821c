import { randomUUID } from "node:crypto";
import { addDays, addMonths, monthOf, type CalendarMonth } from "@hr/rules/calendar/dates";
import { checkLetterOf } from "@hr/rules/people/codice-fiscale";
import type { Content } from "pdfmake/interfaces.js";
import type { MemberContext } from "../../src/context/context.ts";
import { factRow, totalsBlock } from "../../src/exports/pdf-parts.ts";
import { writePdf } from "../../src/exports/pdf.ts";
import { insertDelivery } from "../../src/features/payslips/add-delivery.ts";
import { sourceKey } from "../../src/features/payslips/deliveries.ts";
import { listOwnDocuments, openOwnDocument } from "../../src/features/payslips/own-documents.ts";
import { publishDelivery } from "../../src/features/payslips/publish-delivery.ts";
import { selectRecipients } from "../../src/features/payslips/recipients.ts";
import { switchConsultantDelivery } from "../../src/features/payslips/settings.ts";
import { splitJob } from "../../src/features/payslips/split/split-job.ts";
import { loadPerson } from "../../src/features/people/queries.ts";
import { savePerson } from "../../src/features/people/save-person.ts";
import { translatedAmount, translatedMonth } from "../../src/translated.ts";
import { switchOn } from "./areas.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, roll, type Demo, type DemoPerson } from "./demo.ts";

/** HR has yet to enter this person's code, so their page is left in doubt. */
const WITHOUT_CODE = "Beatrice Gatti";
const HAVE_OPENED = ["Marco Bianchi", "Luca Ferrari", "Sara Colombo"];

/** The consultant has published one month's payslips. Those of last month are still a draft. */
export async function seedPayslips(demo: Demo): Promise<void> {
  const { start, end: today } = demo.period;
  await act(demo, personNamed(demo, FOUNDER.name), localTime(start, "10:30"), setUp);

  const publishedAt = localTime(addDays(start, 8), "15:00");
  const id = await upload(demo, addMonths(monthOf(start), -1), publishedAt);
  await act(demo, consultantOf(demo), publishedAt, (context) => publishDelivery(context, id, 1));
  for (const name of HAVE_OPENED)
    await act(demo, personNamed(demo, name), localTime(addDays(start, 8), "18:10"), openAll);

  await upload(demo, monthOf(start), localTime(today, "08:00"));
}

function consultantOf(demo: Demo): DemoPerson {
  return personNamed(demo, "Roberto Fontana");
}

async function setUp(context: MemberContext): Promise<void> {
  const { db } = context;
  await switchOn(context, "payslips");
  await switchConsultantDelivery(context, true);

  for (const { id, name, codiceFiscale } of await selectRecipients(db).execute()) {
    if (codiceFiscale || name === WITHOUT_CODE) continue;
    await savePerson(context, { ...(await loadPerson(context, id)), codiceFiscale: madeUpCode(name) });
  }
}

/** No birthplace has the code Z999, so it is nobody's. */
function madeUpCode(name: string): string {
  const letters = name.toUpperCase().replace(/[^A-Z]/g, "");
  const body = `${letters.slice(-3)}${letters.slice(0, 3)}${70 + roll(30, name)}A${10 + roll(18, name, "day")}Z999`;
  return body + checkLetterOf(body);
}

async function upload(demo: Demo, month: CalendarMonth, at: Date): Promise<string> {
  const { runtime, orgId } = demo;
  const id = randomUUID();
  await act(demo, consultantOf(demo), at, async (context) => {
    await runtime.files.write(sourceKey(orgId, id), await drawPayslips(context, month));
    await insertDelivery(context, id, { kind: "payslip", month });
  });
  await splitJob.run({ runtime, orgId }, id);
  return id;
}

async function drawPayslips({ db, organisation }: MemberContext, month: CalendarMonth): Promise<Uint8Array> {
  const title = `Cedolino di ${translatedMonth(month).it}`;
  const euros = (amount: number): string => translatedAmount(amount, "EUR").it;
  const people = await selectRecipients(db).where("active", "=", true).execute();

  const content = people.map(({ name, codiceFiscale }, index): Content => {
    const gross = 2100_00 + roll(1500, name) * 100;
    const deductions = Math.round(gross * 0.28);
    return {
      pageBreak: index > 0 ? "before" : undefined,
      stack: [
        { text: title, fontSize: 18, bold: true, marginBottom: 12 },
        factRow([
          { label: "Dipendente", value: name },
          { label: "Codice fiscale", value: codiceFiscale ?? madeUpCode(name) },
        ]),
        totalsBlock(
          [
            { label: "Competenze", value: euros(gross) },
            { label: "Trattenute", value: euros(-deductions) },
          ],
          { label: "Netto", value: euros(gross - deductions) },
        ),
      ],
    };
  });
  return writePdf({ title, language: "it", footer: organisation.name, content });
}

async function openAll(context: MemberContext): Promise<void> {
  const { items } = await listOwnDocuments(context, { offset: 0, limit: 10 });
  for (const { id } of items) await openOwnDocument(context, id);
}
