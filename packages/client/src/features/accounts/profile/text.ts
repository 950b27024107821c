import { defineText } from "../../../text/define-text.ts";

export const useMyProfileText = defineText("myProfile", {
  details: { en: "Name and language", it: "Nome e lingua" },
  notices: { en: "Notice preferences", it: "Preferenze di notifica" },
  signIn: { en: "Sign-in", it: "Accesso" },
  password: { en: "Password", it: "Password" },
  noPassword: { en: "Not set: you sign in with a code", it: "Non impostata: accedi con un codice" },
  devices: { en: "Signed-in devices", it: "Dispositivi connessi" },
  organisations: { en: "Switch organisation", it: "Cambia organizzazione" },
  thisDevice: { en: "This device", it: "Questo" },
  since: { en: "Signed in {{moment}}", it: "Accesso: {{moment}}" },
  signOutDevice: { en: "Sign out {{name}}", it: "Disconnetti {{name}}" },
  signedOut: { en: "{{name}} is signed out", it: "Dispositivo disconnesso: {{name}}" },
});
