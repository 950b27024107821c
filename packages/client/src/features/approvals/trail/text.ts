import { defineText } from "../../../text/define-text.ts";

export const useTrailText = defineText("approvalTrail", {
  latestRound: { en: "Approval", it: "Approvazione" },
  earlierRound: { en: "Earlier submission", it: "Invio precedente" },
  sent: { en: "Sent by {{name}}", it: "Inviata da {{name}}" },
  increaseRejected: { en: "Increase rejected by {{name}}", it: "Aumento rifiutato da {{name}}" },
  increased: { en: "Amount increased by {{name}}", it: "Importo aumentato da {{name}}" },
  withdrawn: { en: "Withdrawn before a decision", it: "Ritirata prima della decisione" },
  approved: { en: "Approved by {{name}}", it: "Approvata da {{name}}" },
  rejected: { en: "Rejected by {{name}}", it: "Rifiutata da {{name}}" },
  waiting: { en: "Waiting for {{name}}", it: "In attesa di {{name}}" },
  upcoming: { en: "Then {{name}}", it: "Poi {{name}}" },
  nobody: { en: "Nobody can decide this yet", it: "Per ora nessuno può decidere" },
  nobodyHint: {
    en: "Nobody approves their own request or increase. Name a fallback approver in Settings, under Approval workflows.",
    it: "Nessuno approva le proprie richieste o i propri aumenti. Indica un approvatore di riserva in Impostazioni, alla voce Flussi di approvazione.",
  },
  onBehalfOf: { en: "On behalf of {{name}}", it: "Per conto di {{name}}" },
  standsIn: { en: "{{name}} is standing in", it: "Delega attiva: {{name}}" },
  reassigned: { en: "Reassigned by {{name}}", it: "Riassegnata da {{name}}" },
  comment: { en: "“{{comment}}”", it: "«{{comment}}»" },
  withdraw: { en: "Withdraw", it: "Ritira" },
  withdrawTitle: { en: "Withdraw this request?", it: "Ritirare la richiesta?" },
  withdrawMessage: {
    en: "It leaves the approver's inbox, and approvals given so far no longer count.",
    it: "Non sarà più tra quelle da approvare e le approvazioni già date decadono.",
  },
  withdrawAction: { en: "Withdraw request", it: "Ritira la richiesta" },
});
