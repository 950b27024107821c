import { gapsOf } from "@hr/rules/payroll/gaps";
import { makesUpTheDay } from "@hr/rules/payroll/pay-codes";
import { payCodeOf, type PayLine } from "@hr/rules/payroll/pay-lines";
import type { PayrollMonth } from "@hr/rules/payroll/payroll-month";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import { writeXml } from "../../../exports/xml.ts";

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function movementOf(line: PayLine, codes: PayItem[]): object {
  const minutes = line.minutes % 60;
  return {
    CodGiustificativoUfficiale: payCodeOf(line, codes).code,
    Data: line.date,
    NumOre: twoDigits(Math.floor(line.minutes / 60)),
    NumMinuti: minutes > 0 ? twoDigits(minutes) : undefined,
  };
}

/** The daily movements of Zucchetti Paghe's TRRIPW layout. */
export function writeZucchetti(month: PayrollMonth): Uint8Array {
  // An open month may have lost a number since the file was asked for.
  if (gapsOf(month).length > 0) throw new Refusal("PAYROLL_DETAILS_MISSING");

  const { companyCode, codes } = month.header;
  const employees = month.people.flatMap(({ payrollNumber, lines }) => {
    const sent = lines.filter((line) => makesUpTheDay(payCodeOf(line, codes).item));
    if (sent.length === 0) return [];
    return {
      "@CodAziendaUfficiale": companyCode,
      "@CodDipendenteUfficiale": payrollNumber,
      Movimenti: { "@GenerazioneAutomaticaDaTeorico": "N", Movimento: sent.map((line) => movementOf(line, codes)) },
    };
  });
  return writeXml({ Fornitura: { Dipendente: employees } });
}
