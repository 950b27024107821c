import { defineText } from "../../text/define-text.ts";

export const useOrganisationText = defineText("organisation", {
  founderName: { en: "Your name", it: "Il tuo nome" },
  founderHireDate: { en: "Your hire date", it: "La tua data di assunzione" },
  founderHireDateHint: {
    en: "Your leave is earned from this day. Leave it empty for today.",
    it: "Le tue ferie maturano da questo giorno. Se è vuota, vale oggi.",
  },
  name: { en: "Organisation name", it: "Nome dell'organizzazione" },
  country: { en: "Country", it: "Paese" },
  countryHint: {
    en: "Offered for new sites. Each site keeps its own.",
    it: "Proposto per le nuove sedi. Ogni sede mantiene il proprio.",
  },
  siteCountryHint: { en: "It decides the site's public holidays.", it: "Determina le festività nazionali della sede." },
  timeZone: { en: "Time zone", it: "Fuso orario" },
  currency: { en: "Accounting currency", it: "Valuta contabile" },
  currencyHint: {
    en: "It can change only until the first amount of money is entered.",
    it: "Si può cambiare solo finché non viene inserito il primo importo.",
  },
  currencyLocked: {
    en: "Fixed, since amounts have been entered in it.",
    it: "Non modificabile: ci sono già importi in questa valuta.",
  },
  mealVouchers: { en: "Meal vouchers", it: "Buoni pasto" },
  mealVouchersHint: {
    en: "A long enough day at work earns one.",
    it: "Ne matura uno per ogni giornata con le ore minime.",
  },
  smartWorking: { en: "Smart working", it: "Smart working" },
  smartWorkingHint: {
    en: "People declare the days that they work remotely.",
    it: "Ognuno dichiara i giorni di lavoro da remoto.",
  },
  recordName: { en: "Name", it: "Nome" },
  status: { en: "Status", it: "Stato" },
  usualHours: { en: "What are your usual hours?", it: "Qual è il vostro orario abituale?" },
  usualHoursHint: {
    en: "From Monday to Friday. You can give anyone other hours later.",
    it: "Dal lunedì al venerdì. Potrai poi assegnare a chiunque un altro orario.",
  },
  fixedTimes: { en: "Fixed times", it: "Orario fisso" },
  flexibleHours: { en: "Any 8 hours", it: "8 ore flessibili" },
  clocksPerDay: { en: "Clock-ins a day", it: "Timbrature al giorno" },
  clocksHint: {
    en: "1: only In. 2: In and Out. 4: also Out and In around lunch.",
    it: "1: solo entrata. 2: entrata e uscita. 4: anche uscita e rientro per il pranzo.",
  },
  site: { en: "Site {{number}}", it: "Sede {{number}}" },
  city: { en: "City", it: "Città" },
  siteName: { en: "Site name", it: "Nome della sede" },
  siteNameHint: { en: "Leave it empty to use the city.", it: "Lascia vuoto per usare la città." },
  areasHint: {
    en: "An area that is off is hidden from everyone. Its records are kept.",
    it: "Un'area disattivata è nascosta a tutti. I suoi dati vengono conservati.",
  },
  firstAreas: { en: "What will you use besides leave?", it: "Che cosa userete, oltre a ferie e permessi?" },
  firstAreasHint: {
    en: "You can change this later in Settings. Without clocking, payroll gets everyone's planned hours.",
    it: "Potrai cambiare la scelta nelle Impostazioni. Senza timbrature, alle paghe vanno le ore previste di ognuno.",
  },
  stopClocking: { en: "Stop clocking", it: "Disattiva le timbrature" },
  stopClockingTitle: { en: "Stop clocking from today?", it: "Disattivare le timbrature da oggi?" },
  stopClockingMessage: {
    en: "Payroll will get everyone's planned hours, less their leave. Earlier days stay as they are.",
    it: "Alle paghe andranno le ore previste di ognuno, meno le assenze. I giorni precedenti restano come sono.",
  },
  startClocking: { en: "Start clocking", it: "Attiva le timbrature" },
  startClockingTitle: { en: "Start clocking?", it: "Attivare le timbrature?" },
  startClockingMessage: {
    en: "People clock in and out from tomorrow. If clocking was stopped only today, it goes on at once.",
    it: "Si timbra da domani. Se le timbrature sono state disattivate solo oggi, riprendono subito.",
  },
  staff_one: { en: "1 person works here", it: "Qui lavora 1 persona" },
  staff_other: { en: "{{count, number}} people work here", it: "Qui lavorano {{count, number}} persone" },
  staffStays: {
    en: "They keep this site and its holidays until you move them, under People.",
    it: "Sede e festività restano valide per chi lavora qui, finché non lo trasferisci da Persone.",
  },
  addSite: { en: "Add a site", it: "Aggiungi una sede" },
  create: { en: "Create organisation", it: "Crea organizzazione" },
});
