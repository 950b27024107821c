import { defineText } from "../../../text/define-text.ts";

export const useSettingsText = defineText("approvalSettings", {
  delegates: { en: "While you are away", it: "In tua assenza" },
  delegatesHint: {
    en: "On the dates that you choose, your delegate can decide what waits for you. Their own requests go to HR.",
    it: "Nelle date scelte, il delegato può decidere le richieste che attendono te. Le sue passano alle Risorse umane.",
  },
  nameDelegate: { en: "Name a delegate", it: "Nomina un delegato" },
  delegate: { en: "Delegate", it: "Delegato" },
  start: { en: "First day", it: "Primo giorno" },
  end: { en: "Last day", it: "Ultimo giorno" },
  endDelegation: { en: "End the delegation to {{name}}", it: "Revoca la delega a {{name}}" },
  endTitle: { en: "End this delegation?", it: "Revocare la delega?" },
  endMessage: { en: "{{name}} will no longer decide for you.", it: "{{name}} non deciderà più per conto tuo." },
  endAction: { en: "End delegation", it: "Revoca" },
  teamSteps: { en: "Extra steps for your team", it: "Passaggi aggiuntivi per il tuo team" },
  teamStepsHint: {
    en: "They apply to the people who report to you, and run before the company's own steps.",
    it: "Valgono per chi riporta a te e precedono i passaggi aziendali.",
  },
});
