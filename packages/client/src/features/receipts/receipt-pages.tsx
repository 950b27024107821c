import { useQuery } from "@tanstack/react-query";
import type { ResultOf } from "gql.tada";
import { useState, type ReactNode } from "react";
import { useApi } from "../../api/api-context.ts";
import { graphql } from "../../api/graphql.ts";
import { KEEP } from "../../api/keeping.ts";
import { operationName, type Loading } from "../../api/use-api-query.ts";
import { Stepper } from "../../ui/fields/stepper.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { useReceiptsText } from "./text.ts";
import { ZoomedPicture } from "./viewer-parts.tsx";

const RECEIPT_PAGE = graphql(`
  query ReceiptPage($id: Id!, $number: Int!) {
    receiptPage(id: $id, number: $number) {
      dataUri
      pageCount
    }
  }
`);

/** A PDF may wait its turn on the server, and a photo is slow on a poor connection. */
const TIMEOUT_MS = 60_000;

function useReceiptPage(id: string, number: number): Loading<ResultOf<typeof RECEIPT_PAGE>> {
  const api = useApi();
  return useQuery({
    queryKey: [operationName(RECEIPT_PAGE), id, number],
    queryFn: () => api.request(RECEIPT_PAGE, { id, number }, TIMEOUT_MS),
    // A receipt's file never changes.
    staleTime: "static",
    gcTime: KEEP.briefly,
  });
}

/** A photo, or a PDF one page at a time. */
export function ReceiptPages({ id, label, zoom }: { id: string; label: string; zoom: number }): ReactNode {
  const t = useReceiptsText();
  const [number, setNumber] = useState(1);
  const pageCount = useReceiptPage(id, 1).data?.receiptPage.pageCount ?? 1;
  const page = useReceiptPage(id, number);
  return (
    <>
      <Stack grow>
        <Loaded query={page}>
          {({ receiptPage }) => <ZoomedPicture label={label} uri={receiptPage.dataUri} zoom={zoom} />}
        </Loaded>
      </Stack>
      {pageCount > 1 && (
        <Stepper
          title={t("page", { number, pageCount })}
          previousLabel={t("previousPage")}
          nextLabel={t("nextPage")}
          onStep={(step) => setNumber(Math.max(1, Math.min(number + step, pageCount)))}
        />
      )}
    </>
  );
}

/** Draws nothing. It loads a receipt that is about to be shown. */
export function ReceiptPreload({ id }: { id: string }): ReactNode {
  useReceiptPage(id, 1);
  return null;
}
