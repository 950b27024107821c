import { gapsOf } from "@hr/rules/payroll/gaps";
import { makesUpTheDay } from "@hr/rules/payroll/pay-codes";
import { payCodeOf } from "@hr/rules/payroll/pay-lines";
import type { PayrollMonth } from "@hr/rules/payroll/payroll-month";
import { Refusal } from "@hr/rules/refusals/refusal";
import { create } from "xmlbuilder2";

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The daily movements of Zucchetti Paghe's TRRIPW layout. */
export function writeZucchetti(month: PayrollMonth): Uint8Array {
  // An open month may have lost a number since the file was asked for.
  if (gapsOf(month).length > 0) throw new Refusal("PAYROLL_DETAILS_MISSING");

  const { companyCode, codes } = month.header;
  const root = create({ version: "1.0", encoding: "UTF-8", invalidCharReplacement: "" }).ele("Fornitura");

  for (const { payrollNumber, lines } of month.people) {
    const sent = lines.filter((line) => makesUpTheDay(payCodeOf(line, codes).item));
    if (sent.length === 0) continue;

    const movements = root
      .ele("Dipendente", { CodAziendaUfficiale: companyCode, CodDipendenteUfficiale: payrollNumber })
      .ele("Movimenti", { GenerazioneAutomaticaDaTeorico: "N" });
    for (const line of sent) {
      const movement = movements.ele("Movimento");
      movement.ele("CodGiustificativoUfficiale").txt(payCodeOf(line, codes).code);
      movement.ele("Data").txt(line.date);
      movement.ele("NumOre").txt(twoDigits(Math.floor(line.minutes / 60)));
      if (line.minutes % 60 > 0) movement.ele("NumMinuti").txt(twoDigits(line.minutes % 60));
    }
  }
  return new TextEncoder().encode(root.end({ prettyPrint: true }));
}
