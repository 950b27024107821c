import { readinessOf, type Readiness } from "@hr/rules/payroll/month-state";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery, type Loading } from "../../../api/use-api-query.ts";
import { defineText } from "../../../text/define-text.ts";

const CLIENTS = graphql(`
  query PayrollClients {
    payrollClients {
      memberId
      name
      month
      state
      lacksCodes
      notes
      usualFile {
        format
        layout {
          id
          name
        }
      }
    }
  }
`);

const useText = defineText("clientStatus", {
  open: { en: "{{month, month}}: not closed yet", it: "{{month, month}}: non ancora chiuso" },
  closed: { en: "{{month, month}}: ready to download", it: "{{month, month}}: pronto da scaricare" },
  lacksCodes: {
    en: "{{month, month}}: numbers or codes are missing",
    it: "{{month, month}}: mancano matricole o codici",
  },
  downloaded: { en: "{{month, month}}: you have the newest version", it: "{{month, month}}: hai l'ultima versione" },
  changed: {
    en: "{{month, month}}: changed since your last download",
    it: "{{month, month}}: modificato dopo il tuo ultimo download",
  },
});

export type Client = ResultOf<typeof CLIENTS>["payrollClients"][number] & { readiness: Readiness; status: string };

export function useClients({ enabled = true } = {}): Loading<Client[]> {
  const t = useText();
  const query = useApiQuery(CLIENTS, {}, { enabled });
  const data = query.data?.payrollClients.map((client) => {
    const readiness = readinessOf(client);
    return { ...client, readiness, status: [t(readiness, { month: client.month }), ...client.notes].join("\n") };
  });
  return { ...query, data };
}
