import { rolesWith } from "@hr/rules/accounts/access";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useViewer } from "../../../session/session-context.ts";
import { defineText } from "../../../text/define-text.ts";
import { Row, type RowProps } from "../../../ui/row.tsx";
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

/** A membership in the organisation picker. One of a consultant's clients also tells how its month stands. */
export function ClientRow({ memberId, ...row }: RowProps & { memberId: string }): ReactNode {
  const t = useText();
  const hasClients = useViewer().memberships.some(({ role }) => rolesWith("payroll.receive").includes(role));
  const { data } = useApiQuery(CLIENTS, {}, { enabled: hasClients });

  const client = data?.payrollClients.find((candidate) => candidate.memberId === memberId);
  if (!client) return <Row {...row} />;
  return (
    <Row {...row} subtitle={t(client.state, { month: client.month })} trailing={<StateBadge state={client.state} />} />
  );
}
