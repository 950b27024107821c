import { rolesWith } from "@hr/rules/accounts/access";
import type { ReactNode } from "react";
import { useViewer } from "../../../session/session-context.ts";
import { Row, type RowProps } from "../../../ui/row.tsx";
import { StateBadge } from "../state-badge.tsx";
import { useClients } from "./use-clients.ts";

/** A membership in the organisation picker. One of a consultant's clients also tells how its month stands. */
export function ClientRow({ memberId, ...row }: RowProps & { memberId: string }): ReactNode {
  const hasClients = useViewer().memberships.some(({ role }) => rolesWith("payroll.receive").includes(role));
  const client = useClients({ enabled: hasClients }).data?.find((candidate) => candidate.memberId === memberId);
  if (!client) return <Row {...row} />;
  return <Row {...row} subtitle={client.status} trailing={<StateBadge state={client.readiness} />} />;
}
