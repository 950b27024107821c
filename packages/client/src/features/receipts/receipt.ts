import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const RECEIPT = graphql(`
  fragment Receipt on Receipt {
    id
    thumbnailLink
    reading
    dateRead
  }
`);

export type Receipt = ResultOf<typeof RECEIPT>;

/** What a file picker offers. The server tells the type by the content. */
export const RECEIPT_MEDIA_TYPES = ["image/jpeg", "image/png", "image/webp", "image/heic", "application/pdf"];
