import { periodOfMonth, type CalendarDate } from "@hr/rules/calendar/dates";
import { dayTotalsByCode, monthTotalsByCode, type DayTotal } from "@hr/rules/payroll/code-totals";
import { isCountedInDays, makesUpTheDay } from "@hr/rules/payroll/pay-codes";
import type { PayTotal } from "@hr/rules/payroll/pay-lines";
import type { PayrollMonth } from "@hr/rules/payroll/payroll-month";
import { writeXml } from "../../../exports/xml.ts";

const ORDINARY_PAYSLIP = "50";

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

function movementOf({ code, date, minutes }: DayTotal): object {
  return {
    CodGiustificativoUfficiale: code,
    Data: date,
    NumOre: twoDigits(Math.floor(minutes / 60)),
    NumMinuti: minutes % 60 > 0 ? twoDigits(minutes % 60) : undefined,
  };
}

function monthlyItemOf({ code, item, minutes, days }: PayTotal, lastDay: CalendarDate): object {
  return {
    CodVoceRilPres: code,
    DataElaborazione: lastDay,
    CodTipoCedolino: ORDINARY_PAYSLIP,
    CodTipoVoce: isCountedInDays(item) ? "G" : "H",
    Quantita: isCountedInDays(item) ? days : (minutes / 60).toFixed(2),
  };
}

/** Zucchetti Paghe's TRRIPW layout. Premiums are monthly items, so that a day's movements add up to its time. */
export function writeZucchetti({ header: { companyCode, codes, month }, people }: PayrollMonth): Uint8Array {
  const lastDay = periodOfMonth(month).end;
  const employees = people.flatMap(({ payrollNumber, lines }) => {
    const daily = dayTotalsByCode(lines, codes).filter(({ item }) => makesUpTheDay(item));
    const monthly = monthTotalsByCode(lines, codes).filter(({ item }) => !makesUpTheDay(item));
    if (daily.length === 0 && monthly.length === 0) return [];
    return {
      "@CodAziendaUfficiale": companyCode,
      "@CodDipendenteUfficiale": payrollNumber,
      Movimenti: { "@GenerazioneAutomaticaDaTeorico": "N", Movimento: daily.map(movementOf) },
      VociRetributive: monthly.length > 0 ? { Voce: monthly.map((total) => monthlyItemOf(total, lastDay)) } : undefined,
    };
  });
  return writeXml({ Fornitura: { Dipendente: employees } });
}
