import { defineText } from "../../../../text/define-text.ts";

export const useKiosksText = defineText("kiosks", {
  none: { en: "No kiosks yet", it: "Ancora nessun totem" },
  noneHint: {
    en: "A kiosk is a tablet or a phone at the door. People clock on it with a badge, a card or a PIN.",
    it: "Un totem è un tablet o un telefono all'ingresso, su cui si timbra con un badge, una tessera o un PIN.",
  },
  add: { en: "Add a kiosk", it: "Aggiungi un totem" },
  name: { en: "Name", it: "Nome" },
  nameExample: { en: "Main gate", it: "Ingresso principale" },
  site: { en: "Site", it: "Sede" },
  lastSync: { en: "Last sync", it: "Ultima sincronizzazione" },
  syncedAt: { en: "Synced {{moment}}", it: "Sincronizzato: {{moment}}" },
  status: { en: "Status", it: "Stato" },
  unpaired: { en: "Not paired yet", it: "Da abbinare" },
  online: { en: "Online", it: "Online" },
  offline: { en: "Offline", it: "Offline" },
  refused_one: { en: "{{count}} refused punch", it: "{{count}} timbratura non accettata" },
  refused_other: { en: "{{count}} refused punches", it: "{{count}} timbrature non accettate" },
  refusedHint: {
    en: "The device lists them under “About this kiosk”.",
    it: "Il dispositivo le elenca in “Informazioni sul totem”.",
  },
  getCode: { en: "Get the code", it: "Ottieni il codice" },
  code: { en: "Pairing code", it: "Codice di abbinamento" },
  codeHint: {
    en: "Open the app or its web address on the tablet. Choose “Set up a kiosk” on the sign-in screen, and enter this code within {{minutes}} minutes.",
    it: "Apri l'app o il suo indirizzo web sul tablet. Nella schermata di accesso scegli “Configura un totem” e inserisci questo codice entro {{minutes}} minuti.",
  },
  revoke: { en: "Revoke", it: "Revoca" },
  revokeHint: {
    en: "A revoked device leaves kiosk mode. Punches that it has not sent stay on it until it is paired with this site again.",
    it: "Un dispositivo revocato esce dalla modalità totem. Le timbrature non inviate restano lì finché non viene abbinato di nuovo a questa sede.",
  },
  revoked: { en: "{{name}} is revoked", it: "{{name}}: totem revocato" },

  printBadges: { en: "Print badges", it: "Stampa i badge" },
  printHint: {
    en: "A PDF with a badge for everyone at the site. Badges that were printed before stay valid.",
    it: "Un PDF con un badge per ogni persona della sede. I badge già stampati restano validi.",
  },
  download: { en: "Download the PDF", it: "Scarica il PDF" },

  atKiosk: { en: "At the kiosk", it: "Al totem" },
  badge: { en: "QR badge", it: "Badge QR" },
  pin: { en: "PIN", it: "PIN" },
  notIssued: { en: "None yet", it: "Non ancora assegnato" },
  issuedAt: { en: "Issued {{moment}}", it: "Assegnato: {{moment}}" },
  print: { en: "Print", it: "Stampa" },
  replace: { en: "Replace a lost badge", it: "Sostituisci un badge smarrito" },
  replaceTitle: { en: "Replace this badge?", it: "Sostituire questo badge?" },
  replaceAction: { en: "Replace", it: "Sostituisci" },
  replaced: { en: "Replaced. Now print the new badge.", it: "Sostituito. Ora stampa il nuovo badge." },
  oldOneStops: {
    en: "The old one stops working at each kiosk's next sync.",
    it: "Quello vecchio smette di funzionare alla prossima sincronizzazione di ogni totem.",
  },
  newPin: { en: "New PIN", it: "Nuovo PIN" },
  newPinTitle: { en: "Replace this PIN?", it: "Sostituire questo PIN?" },
  number: { en: "Number", it: "Numero" },
  pinHint: {
    en: "Give both to the person. The PIN works within a minute, and is not shown again.",
    it: "Comunicali alla persona. Il PIN funziona entro un minuto e non verrà più mostrato.",
  },
});
