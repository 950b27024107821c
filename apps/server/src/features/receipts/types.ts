import type { CalendarDate } from "@hr/rules/calendar/dates";
import { READING_STATES, type ReadingState } from "@hr/rules/receipts/reading-state";
import { sql, type RawBuilder } from "kysely";
import { downloadLink } from "../../files/signed-links.ts";
import { builder } from "../../graphql/builder.ts";

export interface Receipt {
  id: string;
  mediaType: "image/jpeg" | "application/pdf";
  storageKey: string;
  thumbnailKey: string | null;
  reading: ReadingState | null;
  dateRead: CalendarDate | null;
}

/** A row of `receipts`, for a query that nests it. */
export const RECEIPT_AS_JSON: RawBuilder<Receipt> = sql`json_build_object(
  'id', receipts.id, 'mediaType', media_type, 'storageKey', storage_key, 'thumbnailKey', thumbnail_key,
  'reading', reading, 'dateRead', findings ->> 'date'
)`;

const ReadingType = builder.enumType("ReceiptReading", { values: READING_STATES });

export const ReceiptType = builder.objectRef<Receipt>("Receipt").implement({
  fields: (t) => ({
    id: t.expose("id", { type: "Id" }),
    mediaType: t.exposeString("mediaType"),
    reading: t.expose("reading", { type: ReadingType, nullable: true, description: "Null if it is not to be read." }),
    dateRead: t.expose("dateRead", { type: "Date", nullable: true }),
    thumbnailLink: t.string({
      nullable: true,
      description: "A path that works for 15 minutes. Null for a PDF.",
      resolve: ({ thumbnailKey }, _args, { runtime }) =>
        thumbnailKey && downloadLink(runtime, thumbnailKey, "receipt.jpg"),
    }),
  }),
});
