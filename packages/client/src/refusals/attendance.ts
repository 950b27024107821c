import type { AttendanceRefusal } from "@hr/rules/attendance/refusals";
import type { Translated } from "@hr/rules/language";

export const attendanceRefusals: Record<AttendanceRefusal, Translated> = {
  IN_AFTER_IN: {
    en: "You are already clocked in. Clock out first.",
    it: "Hai già timbrato l'entrata. Timbra prima l'uscita.",
  },
  OUT_WITHOUT_IN: {
    en: "You are not clocked in. Clock in first, or correct your punches.",
    it: "Non hai timbrato l'entrata. Timbrala ora, oppure correggi le timbrature.",
  },
  PUNCH_OUT_OF_ORDER: {
    en: "A later punch is already recorded. Check today's punches.",
    it: "È già registrata una timbratura successiva. Controlla le timbrature di oggi.",
  },
  FORGOTTEN_OUT_MISPLACED: {
    en: "Choose a time between your In at {{time}} and now.",
    it: "Scegli un orario tra l'entrata delle {{time}} e adesso.",
  },
  PUNCH_IN_FUTURE: {
    en: "{{time}} has not come yet. Choose an earlier time.",
    it: "Non sono ancora le {{time}}. Scegli un orario precedente.",
  },
  PUNCH_TIME_SKIPPED: {
    en: "The clocks went forward that night, so there was no {{time}}. Choose another time.",
    it: "Quella notte è iniziata l'ora legale e le {{time}} non sono esistite. Scegli un altro orario.",
  },
  PUNCH_TIME_REPEATED: {
    en: "The clocks went back that night, so {{time}} came twice. Choose which one.",
    it: "Quella notte è tornata l'ora solare e le {{time}} si sono ripetute. Scegli quali.",
  },
  PUNCHES_UNCHANGED: {
    en: "The day would stay as it is. Add, change or clear a time.",
    it: "La giornata resterebbe invariata. Aggiungi, cambia o svuota un orario.",
  },
  PUNCHES_DO_NOT_ALTERNATE: {
    en: "The day must go In, Out, In, Out. Fill in the missing time, or check their order.",
    it: "Entrate e uscite devono alternarsi. Inserisci l'orario mancante o controlla l'ordine.",
  },
  PUNCHES_OVERLAP_OTHER_DAY: {
    en: "These times run into the punches of {{day, date}}. Change them, or correct that day first.",
    it: "Questi orari si sovrappongono alle timbrature del {{day, date}}. Cambiali, o correggi prima quel giorno.",
  },
  REQUESTED_DAY_IS_BROKEN: {
    en: "With this request, Ins and Outs would not alternate. The person or HR must change it before it can be approved.",
    it: "Con questa richiesta entrate e uscite non si alternano. Prima di approvarla, la persona o le Risorse umane devono modificarla.",
  },
  DAY_OUTSIDE_EMPLOYMENT: {
    en: "This day is outside the dates of employment. If they are wrong, ask HR.",
    it: "Questo giorno è fuori dal rapporto di lavoro. Se le date sono sbagliate, chiedi alle Risorse umane.",
  },
  TOLERANCE_TOO_LONG: {
    en: "The tolerance is at most {{limit}} hours. Write minutes as 0:15 or 15 min.",
    it: "La tolleranza è al massimo di {{limit}} ore. Scrivi i minuti come 0:15 oppure 15 min.",
  },
  NO_DAY_TICKED: { en: "Tick at least one day.", it: "Seleziona almeno una giornata." },
  DAY_CHANGED: {
    en: "A day has changed since you opened this, so nothing was saved. Close this and look again.",
    it: "Nel frattempo una giornata è cambiata, quindi non è stato salvato nulla. Chiudi e ricontrolla.",
  },
  DAY_DOES_NOT_SUIT: {
    en: "This action does not apply to one of the days, so nothing was saved. Someone may just have dealt with it.",
    it: "Questa azione non si applica a una delle giornate, quindi non è stato salvato nulla. Forse è appena stata sistemata.",
  },
  DAY_HAS_REQUEST: {
    en: "A correction of this day waits for approval. Decide that request first.",
    it: "Una correzione di questa giornata è in attesa di approvazione. Valuta prima quella richiesta.",
  },
  CERTIFICATE_FOR_MANY: {
    en: "A certificate is for one person. Record each person's days separately.",
    it: "Un certificato vale per una sola persona. Registra separatamente le giornate di ciascuno.",
  },
  SHIFTS_UNCHANGED: {
    en: "That is already the plan for these days.",
    it: "Queste giornate sono già pianificate così.",
  },
  BATCH_UNDONE: { en: "This change has already been undone.", it: "Questa modifica è già stata annullata." },
  EXTRA_TIME_EXCEEDED: {
    en: "{{name}} has {{duration}} of extra time on {{day, date}}. Decide no more than that.",
    it: "{{name}} ha {{duration}} in più il {{day, date}}. La decisione non può superare questo totale.",
  },
  EXTRA_TIME_DECIDED: {
    en: "Someone has just changed the decision for {{name}} on {{day, date}}. Close this and look at it again.",
    it: "Qualcuno ha appena cambiato la decisione per {{name}} del {{day, date}}. Chiudi e ricontrolla.",
  },
  BANKED_TIME_SPENT: {
    en: "{{name}} has already booked these hours as leave. That leave must be cancelled first.",
    it: "{{name}} ha già usato queste ore per un'assenza. Prima va annullata quell'assenza.",
  },
  SMART_WORKING_OFF: {
    en: "Smart working is switched off in this organisation. Ask HR.",
    it: "Lo smart working non è attivo in questa organizzazione. Chiedi alle Risorse umane.",
  },
  SMART_WORKING_USED_UP: {
    en: "No smart-working days are left for {{month, month}}. Take back another day, or ask HR.",
    it: "I giorni di smart working di {{month, month}} sono finiti. Annullane un altro o chiedi alle Risorse umane.",
  },
  SMART_WORKING_ON_DAY_OFF: {
    en: "No work is due on this day, so it cannot be smart working.",
    it: "In questo giorno non è previsto lavoro, quindi non può essere in smart working.",
  },
  SMART_WORKING_DAY_PASSED: {
    en: "This day has passed. Ask HR to take it back.",
    it: "Il giorno è passato. Chiedi alle Risorse umane di annullarlo.",
  },
};
