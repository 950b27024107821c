import type { Translated } from "@hr/rules/language";
import type { SchedulesRefusal } from "@hr/rules/schedules/refusals";

export const schedulesRefusals: Record<SchedulesRefusal, Translated> = {
  SHIFT_HAS_NO_HOURS: { en: "Give the shift some hours.", it: "Indica le ore del turno." },
  SHIFT_INTERVALS_OVERLAP: {
    en: "Each part of the shift must start after the one before it has ended.",
    it: "Ogni fascia del turno deve iniziare dopo la fine della precedente.",
  },
  SHIFT_TOO_LONG: {
    en: "A shift can last at most {{limit}} hours, breaks included.",
    it: "Un turno può durare al massimo {{limit}} ore, pause comprese.",
  },
  ENTRY_WINDOW_MISSES_START: {
    en: "The entry window must include the start of the shift.",
    it: "La fascia di ingresso deve comprendere l'inizio del turno.",
  },
  ENTRY_WINDOW_TOO_WIDE: {
    en: "This entry window is too wide for the shift. Make it shorter.",
    it: "La fascia di ingresso è troppo ampia per questo turno. Accorciala.",
  },
  SHIFT_ARCHIVED: {
    en: "The shift {{name}} is archived. Choose another.",
    it: "Il turno {{name}} è archiviato. Scegline un altro.",
  },
  SCHEDULE_ARCHIVED: {
    en: "This schedule is archived. Choose another.",
    it: "Questo orario è archiviato. Scegline un altro.",
  },
  CONTRACT_ARCHIVED: {
    en: "This contract is archived. Choose another.",
    it: "Questo contratto è archiviato. Scegline un altro.",
  },
  DEFAULT_CONTRACT_STAYS: {
    en: "New people get this contract. Choose another one for them first.",
    it: "Questo contratto è assegnato ai nuovi assunti. Scegline prima un altro per loro.",
  },
  FIRST_VERSION_STAYS: {
    en: "The first version can be changed, but not removed.",
    it: "La prima versione si può modificare, ma non rimuovere.",
  },
  TOO_MANY_RECORDS: {
    en: "There can be at most {{limit}} of these. Change one that you no longer need.",
    it: "Puoi averne al massimo {{limit}}. Modificane uno che non serve più.",
  },
  TOO_MANY_VERSIONS: {
    en: "There can be at most {{limit}} versions. Remove or correct one.",
    it: "Le versioni possono essere al massimo {{limit}}. Rimuovine o correggine una.",
  },
  NOTHING_TO_ASSIGN: { en: "Choose a schedule, a contract or both.", it: "Scegli un orario, un contratto o entrambi." },
  PERSON_IN_TWO_GROUPS: { en: "A person can be in one group only.", it: "Una persona può stare in una sola squadra." },
  PAY_ITEM_IN_USE: {
    en: "{{name}} cannot be deleted, because a contract or a closed month uses it.",
    it: "La voce {{name}} non si può eliminare, perché è usata da un contratto o da un mese chiuso.",
  },
  BAND_ITEM_DOES_NOT_FIT: {
    en: "Choose a premium for ordinary time, and an overtime or supplementary item for extra time.",
    it: "Scegli una maggiorazione per le ore ordinarie, e una voce di straordinario o supplementare per le ore in più.",
  },
};
