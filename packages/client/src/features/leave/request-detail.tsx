import type { ReactNode } from "react";
import { Loaded } from "../../ui/loaded.tsx";
import { RequestFacts } from "./request/request-facts.tsx";
import { useLeaveRequestText } from "./request/text.ts";
import { useLeaveRequest } from "./request/use-leave-request.ts";
import { useLeaveFormat } from "./use-leave-format.ts";

export default function RequestDetail({ id }: { id: string }): ReactNode {
  const t = useLeaveRequestText();
  const format = useLeaveFormat();
  return (
    <Loaded query={useLeaveRequest(id)}>
      {({ request }) => (
        <RequestFacts
          request={request}
          firstRow={{
            title: t("counts"),
            subtitle: format.span(request.leave),
            value: format.amount(request.leave.counted, request.leave.unit),
          }}
        />
      )}
    </Loaded>
  );
}
