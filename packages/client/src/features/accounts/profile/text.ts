import { defineText } from "../../../text/define-text.ts";

export const useMyProfileText = defineText("myProfile", {
  details: { en: "Name and language", it: "Nome e lingua" },
  notices: { en: "Notice preferences", it: "Preferenze di notifica" },
  signIn: { en: "Sign-in", it: "Accesso" },
  password: { en: "Password", it: "Password" },
  noPassword: { en: "Not set: you sign in with a code", it: "Non impostata: accedi con un codice" },
  secondFactor: { en: "Second factor", it: "Secondo fattore" },
  devices: { en: "Signed-in devices", it: "Dispositivi connessi" },
  organisations: { en: "Switch organisation", it: "Cambia organizzazione" },
  credits: { en: "Credits", it: "Riconoscimenti" },
  thisDevice: { en: "This device", it: "Questo" },
  since: { en: "Signed in {{moment}}", it: "Accesso: {{moment}}" },
  signOutDevice: { en: "Sign out {{name}}", it: "Disconnetti {{name}}" },
  signedOut: { en: "{{name}} is signed out", it: "Dispositivo disconnesso: {{name}}" },
});

export const useCreditsText = defineText("credits", {
  holidays: { en: "Public holidays", it: "Festività" },
  holidaysCredit: {
    en: "Selected from the date-holidays project, which draws on Wikipedia. CC BY-SA 4.0: creativecommons.org/licenses/by-sa/4.0",
    it: "Selezionate dal progetto date-holidays, che attinge a Wikipedia. CC BY-SA 4.0: creativecommons.org/licenses/by-sa/4.0",
  },
  rates: { en: "Exchange rates", it: "Cambi" },
  ratesCredit: {
    en: "Worked out from the European Central Bank's reference rates, which are free of charge at ecb.europa.eu.",
    it: "Calcolati dai cambi di riferimento della Banca centrale europea, disponibili gratis su ecb.europa.eu.",
  },
  icons: { en: "Icons", it: "Icone" },
  iconsCredit: {
    en: "© Lucide Icons and Contributors (ISC), and Feather, © Cole Bemis (MIT).",
    it: "© Lucide Icons and Contributors (ISC) e Feather, © Cole Bemis (MIT).",
  },
  receipts: { en: "Reading receipts", it: "Lettura delle ricevute" },
  receiptsCredit: {
    en: "Tesseract (Apache 2.0), libvips and libheif (LGPL 3.0).",
    it: "Tesseract (Apache 2.0), libvips e libheif (LGPL 3.0).",
  },
  font: { en: "Fonts in PDFs", it: "Caratteri dei PDF" },
  fontCredit: {
    en: "Roboto, © The Roboto Project Authors, and Noto, © The Noto Project Authors, Google and Adobe, under the SIL Open Font License 1.1.",
    it: "Roboto, © The Roboto Project Authors, e Noto, © The Noto Project Authors, Google e Adobe, con licenza SIL Open Font 1.1.",
  },
  licences: { en: "Open-source licences", it: "Licenze open source" },
});
