import { APPROVER_KIND_NAMES } from "@hr/rules/approvals/workflow-text";
import { defineText } from "../../../text/define-text.ts";

export const useWorkflowText = defineText("workflows", {
  ...APPROVER_KIND_NAMES,
  workflows: { en: "Who approves what", it: "Chi approva cosa" },
  workflowsHint: {
    en: "Steps run in order, and any rejection ends the request. A change applies to what is submitted after it.",
    it: "I passaggi si susseguono in ordine e un rifiuto chiude la richiesta. Le modifiche valgono per gli invii successivi.",
  },
  fallback: { en: "Fallback approver", it: "Approvatore di riserva" },
  fallbackHint: {
    en: "Decides the requests of your only HR member, if that person has no manager.",
    it: "Decide le richieste dell'unica persona delle Risorse umane, se non ha un responsabile.",
  },
  editorTitle: { en: "{{subject}}: approval steps", it: "{{subject}}: passaggi" },
  step: { en: "Step {{number}}", it: "Passaggio {{number}}" },
  approver: { en: "Who approves", it: "Chi approva" },
  leadHint: {
    en: "Each lead sees and decides only their own projects' hours, all at the same time. If no other step covers hours without a project, the manager decides too.",
    it: "Ogni capo progetto vede e decide solo le ore dei suoi progetti, in parallelo con gli altri. Se nessun altro passaggio copre le ore senza progetto, decide anche il responsabile.",
  },
  name: { en: "Approver", it: "Approvatore" },
  amountOver: { en: "Only from this amount ({{currency}})", it: "Solo a partire da ({{currency}})" },
  anyAmount: { en: "Any amount", it: "Qualsiasi importo" },
  addStep: { en: "Add step", it: "Aggiungi passaggio" },
  moveUp: { en: "Move step {{number}} up", it: "Sposta su il passaggio {{number}}" },
  removeStep: { en: "Remove step {{number}}", it: "Rimuovi il passaggio {{number}}" },
  companySteps: { en: "Then the company's steps", it: "Poi i passaggi aziendali" },
  companyStepsHint: { en: "HR sets these for everyone.", it: "Li stabiliscono le Risorse umane per tutti." },
  trial: { en: "Try the route", it: "Prova il percorso" },
  requester: { en: "A request from", it: "Una richiesta di" },
  amount: { en: "For this amount ({{currency}})", it: "Per questo importo ({{currency}})" },
  goesTo: { en: "It goes to", it: "Passa da" },
  leadsOfLatestWeek: {
    en: "The leads are those of the projects in this person's latest week with hours.",
    it: "I capi progetto sono quelli dell'ultima settimana in cui questa persona ha imputato ore.",
  },
  stalls: {
    en: "Nobody could decide it. Give this person a manager, or name a fallback approver.",
    it: "Nessuno potrebbe decidere. Assegna un responsabile a questa persona, o indica un approvatore di riserva.",
  },
  unfinished: {
    en: "Complete the steps above to see the route.",
    it: "Completa i passaggi qui sopra per vedere il percorso.",
  },
  routeHint: {
    en: "A step goes to HR when its approver is the requester or is missing. If every step is skipped, the manager decides.",
    it: "Se l'approvatore manca o è il richiedente, il passaggio va alle Risorse umane. Se tutti vengono saltati, decide il responsabile.",
  },
});
