import { DELIVERY_KINDS, DELIVERY_STATUSES, DELIVERY_VIEWS, LINE_STATES } from "@hr/rules/payslips/delivery";
import { SPLIT_FAILURES } from "@hr/rules/payslips/refusals";
import { builder } from "../../graphql/builder.ts";

const KindType = builder.enumType("DeliveryKind", { values: DELIVERY_KINDS });
const StatusType = builder.enumType("DeliveryStatus", { values: DELIVERY_STATUSES });
const FailureType = builder.enumType("SplitFailure", { values: SPLIT_FAILURES });
const LineStateType = builder.enumType("DeliveryLineState", { values: Object.values(LINE_STATES).flat() });
export const ViewType = builder.enumType("DeliveryView", { values: DELIVERY_VIEWS });

export const DeliveryInput = builder.inputType("DeliveryInput", {
  fields: (t) => ({
    kind: t.field({ type: KindType }),
    month: t.string({ required: false, description: "Of payslips, as `YYYY-MM`." }),
    year: t.int({ required: false, description: "The year whose income a tax statement gives." }),
    title: t.string({ required: false, description: "Of another document." }),
    recipientId: t.field({ type: "Id", required: false, description: "Gives another document whole to one person." }),
  }),
});

export const ListedDeliveryType = builder.simpleObject("ListedDelivery", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    title: t.string(),
    recipientName: t.string({ nullable: true }),
    status: t.field({ type: StatusType }),
    uploaderName: t.string(),
    uploadedAt: t.field({ type: "Instant" }),
    people: t.int(),
    opened: t.int(),
  }),
});

const CountsType = builder.simpleObject("DeliveryCounts", {
  fields: (t) => ({
    recipients: t.int(),
    missing: t.int(),
    doubtful: t.int(),
    leftOut: t.int({ description: "Doubtful pages that were given to nobody." }),
    repeats: t.int({ description: "Recipients who already have these very pages, and will not get them again." }),
    opened: t.int(),
    toPrint: t.int(),
  }),
});

export const DeliveryType = builder.simpleObject("Delivery", {
  description: "One uploaded PDF, which is split into personal documents.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    title: t.string(),
    status: t.field({ type: StatusType }),
    progress: t.float(),
    failure: t.field({ type: FailureType, nullable: true }),
    revision: t.int(),
    isOutdated: t.boolean({ description: "A codice fiscale has changed since, so it must be split again." }),
    counts: t.field({ type: CountsType }),
  }),
});

export const RecipientType = builder.simpleObject("DeliveryRecipient", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), codiceFiscale: t.string({ nullable: true }) }),
});

const LinePersonType = builder.simpleObject("DeliveryLinePerson", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

export const LineType = builder.simpleObject("DeliveryLine", {
  fields: (t) => ({
    state: t.field({ type: LineStateType }),
    person: t.field({ type: LinePersonType, nullable: true }),
    pages: t.intList(),
    named: t.stringList({ description: "Whom a doubtful page names: people, or codes that are nobody's." }),
    documentId: t.field({ type: "Id", nullable: true }),
    openedAt: t.field({ type: "Instant", nullable: true }),
  }),
});
