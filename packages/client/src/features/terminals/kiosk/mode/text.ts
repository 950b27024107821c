import { defineText } from "../../../../text/define-text.ts";

export const useKioskText = defineText("kiosk", {
  setUp: { en: "Set up a kiosk", it: "Configura un totem" },
  setUpHint: {
    en: "People will clock in and out on this device, with a badge or a PIN. Only HR can undo this.",
    it: "Su questo dispositivo si timbrerà con un badge o un PIN. Solo le risorse umane possono annullare la scelta.",
  },
  code: { en: "Pairing code", it: "Codice di abbinamento" },
  codeHint: {
    en: "HR gets it under Settings → Kiosks and badges.",
    it: "Le risorse umane lo ottengono in Impostazioni → Totem e badge.",
  },
  pair: { en: "Pair this device", it: "Abbina questo dispositivo" },

  showBadge: { en: "Show your badge", it: "Mostra il badge" },
  noCamera: {
    en: "The camera is off or not allowed. Cards and PINs still work.",
    it: "La fotocamera è spenta o non autorizzata. Tessere e PIN funzionano comunque.",
  },
  cardReader: { en: "Card reader", it: "Lettore di tessere" },
  usePin: { en: "Use a number and PIN", it: "Usa numero e PIN" },
  yourNumber: { en: "Your number", it: "Il tuo numero" },
  yourPin: { en: "Your PIN", it: "Il tuo PIN" },
  next: { en: "Next", it: "Avanti" },
  erase: { en: "Erase the last digit", it: "Cancella l'ultima cifra" },

  morning: { en: "Good morning, {{name}}:\nin at {{time}}", it: "Buongiorno, {{name}}:\nentrata alle {{time}}" },
  afternoon: { en: "Good afternoon, {{name}}:\nin at {{time}}", it: "Buongiorno, {{name}}:\nentrata alle {{time}}" },
  evening: { en: "Good evening, {{name}}:\nin at {{time}}", it: "Buonasera, {{name}}:\nentrata alle {{time}}" },
  goodbye: { en: "Goodbye, {{name}}:\nout at {{time}}", it: "Arrivederci, {{name}}:\nuscita alle {{time}}" },
  alreadyIn: { en: "{{name}}, you clocked in at {{time}}", it: "{{name}}, hai già timbrato l'entrata alle {{time}}" },
  alreadyOut: { en: "{{name}}, you clocked out at {{time}}", it: "{{name}}, hai già timbrato l'uscita alle {{time}}" },
  leaving: { en: "No, I am leaving", it: "No, sto uscendo" },
  arriving: { en: "No, I am arriving", it: "No, sto entrando" },
  notClocked: { en: "Not clocked", it: "Non timbrato" },

  about: { en: "About this kiosk", it: "Informazioni sul totem" },
  offline: { en: "Offline: punches are kept", it: "Offline: le timbrature restano salvate" },
  wrongClock: {
    en: "This device's clock is wrong, so every punch needs approval. Tell HR.",
    it: "L'orologio del dispositivo è sbagliato: ogni timbratura va approvata. Avvisa le risorse umane.",
  },
  lastSync: { en: "Last sync", it: "Ultima sincronizzazione" },
  waiting: { en: "Punches to send", it: "Timbrature da inviare" },
  syncNow: { en: "Sync now", it: "Sincronizza ora" },
  howToLeave: {
    en: "To leave kiosk mode, HR revokes this kiosk under Settings → Kiosks and badges.",
    it: "Per uscire dalla modalità totem, le risorse umane lo revocano in Impostazioni → Totem e badge.",
  },
  refused: { en: "Refused punches", it: "Timbrature non accettate" },
  refusedHint: {
    en: "The server could not store these. Sync now tries again, and HR can enter each punch as a correction.",
    it: "Il server non ha potuto salvarle. Sincronizza ora riprova, e le risorse umane possono inserirle come correzioni.",
  },
});
