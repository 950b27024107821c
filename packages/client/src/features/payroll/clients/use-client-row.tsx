import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useViewer } from "../../../session/session-context.ts";
import { defineText } from "../../../text/define-text.ts";
import type { RowProps } from "../../../ui/row.tsx";
import { StateBadge } from "../state-badge.tsx";

const CLIENTS = graphql(`
  query PayrollClients {
    payrollClients {
      memberId
      month
      state
    }
  }
`);

const useText = defineText("payrollClients", {
  open: { en: "{{month, month}}: not closed yet", it: "{{month, month}}: non ancora chiuso" },
  closed: { en: "{{month, month}}: ready to download", it: "{{month, month}}: pronto da scaricare" },
  downloaded: { en: "{{month, month}}: you have the newest version", it: "{{month, month}}: hai l'ultima versione" },
  changed: {
    en: "{{month, month}}: changed since your last download",
    it: "{{month, month}}: modificato dopo il tuo ultimo download",
  },
});

/** What the organisation picker shows of a membership, if it is one of a consultant's clients. */
export function useClientRow(): (memberId: string) => Pick<RowProps, "subtitle" | "trailing"> | undefined {
  const t = useText();
  const hasClients = useViewer().memberships.some(({ role }) => role === "payroll");
  const { data } = useApiQuery(CLIENTS, {}, { enabled: hasClients });

  return (memberId) => {
    const client = data?.payrollClients.find((candidate) => candidate.memberId === memberId);
    if (!client) return undefined;
    return { subtitle: t(client.state, { month: client.month }), trailing: <StateBadge state={client.state} /> };
  };
}
