import type { ReactNode } from "react";
import { useApiQuery } from "../../api/use-api-query.ts";
import { Loaded } from "../../ui/loaded.tsx";
import { WaitingChange } from "./change/waiting-change.tsx";
import { RequestFacts } from "./request-facts.tsx";
import { TRIP } from "./trip-query.ts";

export default function RequestDetail({ id }: { id: string }): ReactNode {
  const query = useApiQuery(TRIP, { id });
  return (
    <Loaded query={query}>
      {({ record }) => (
        <>
          <WaitingChange trip={record} />
          <RequestFacts trip={record} />
        </>
      )}
    </Loaded>
  );
}
