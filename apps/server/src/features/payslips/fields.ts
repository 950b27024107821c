import "./own-fields.ts";
import { parseInput } from "@hr/rules/input/parse-input";
import { deliveryInput } from "@hr/rules/payslips/delivery";
import { DownloadType } from "../../exports/fields.ts";
import { asMember, asWritingTask } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { addDelivery } from "./add-delivery.ts";
import { givePage, splitAgain } from "./change-draft.ts";
import { exportForPrint } from "./export-for-print.ts";
import { exportPage } from "./export-page.ts";
import { inspectDocument } from "./inspect-document.ts";
import { listLines } from "./lines.ts";
import { publishDelivery } from "./publish-delivery.ts";
import { listDeliveries, summariseDelivery } from "./queries.ts";
import { listRecipients } from "./recipients.ts";
import { loadConsultantDelivers, switchConsultantDelivery } from "./settings.ts";
import { DeliveryInput, DeliveryType, LineType, ListedDeliveryType, RecipientType, ViewType } from "./types.ts";
import { deleteDelivery, withdrawDelivery, withdrawDocument } from "./withdraw.ts";

builder.queryFields((t) => ({
  deliveries: t.field({
    type: pageType(ListedDeliveryType),
    args: { search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listDeliveries(context, args)),
  }),
  delivery: t.field({
    type: DeliveryType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => summariseDelivery(context, id)),
  }),
  deliveryLines: t.field({
    type: pageType(LineType),
    args: {
      id: t.arg({ type: "Id" }),
      view: t.arg({ type: ViewType }),
      search: t.arg.string({ defaultValue: "" }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listLines(context, args)),
  }),
  deliveryRecipients: t.field({
    type: pageType(RecipientType),
    description: "Everyone who can be given a document, leavers too.",
    args: { search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listRecipients(context, args)),
  }),
  consultantDelivers: t.boolean({ resolve: (_, _args, request) => asMember(request, loadConsultantDelivers) }),
}));

builder.mutationFields((t) => ({
  addDelivery: t.field({
    type: "Id",
    description: "Starts to split an uploaded PDF. Follow it with `delivery`.",
    args: { uploadId: t.arg({ type: "Id" }), input: t.arg({ type: DeliveryInput }) },
    resolve: (_, { uploadId, input }, request) =>
      asWritingTask(request, (task) => addDelivery(task, uploadId, parseInput(deliveryInput, input))),
  }),
  splitDeliveryAgain: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => splitAgain(context, id)),
  }),
  giveDeliveryPage: t.boolean({
    description: "Gives a doubtful page to a person, or with no person leaves it out again.",
    args: { id: t.arg({ type: "Id" }), page: t.arg.int(), memberId: t.arg({ type: "Id", required: false }) },
    resolve: (_, args, request) => asMember(request, (context) => givePage(context, args)),
  }),
  exportDeliveryPage: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }), page: t.arg.int() },
    resolve: (_, { id, page }, request) => asMember(request, (context) => exportPage(context, id, page)),
  }),
  publishDelivery: t.boolean({
    args: { id: t.arg({ type: "Id" }), revision: t.arg.int({ description: "Of the preview that was checked." }) },
    resolve: (_, { id, revision }, request) => asMember(request, (context) => publishDelivery(context, id, revision)),
  }),
  exportDeliveryForPrint: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => exportForPrint(context, id)),
  }),
  deleteDelivery: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => deleteDelivery(context, id)),
  }),
  withdrawDelivery: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => withdrawDelivery(context, id)),
  }),
  inspectPersonalDocument: t.field({
    type: DownloadType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => inspectDocument(context, id)),
  }),
  withdrawPersonalDocument: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => withdrawDocument(context, id)),
  }),
  switchConsultantDelivery: t.boolean({
    args: { on: t.arg.boolean() },
    resolve: (_, { on }, request) => asMember(request, (context) => switchConsultantDelivery(context, on)),
  }),
}));
