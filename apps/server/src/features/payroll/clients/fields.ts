import { asWritingTask } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { sessionOf } from "../../accounts/deliver-token.ts";
import { FileType, FormatType, LAYOUT_ARGUMENT, MonthStateType } from "../month/types.ts";
import { chooseFileOfClients, enterClients, listClients } from "./clients.ts";
import { exportClients } from "./export-clients.ts";

const ClientType = builder.simpleObject("PayrollClient", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    name: t.string(),
    month: t.field({ type: "Month" }),
    state: t.field({ type: MonthStateType }),
    usualFile: t.field({ type: FileType }),
    lacksCodes: t.boolean({ description: "The month is closed, but the usual file cannot be made." }),
    notes: t.stringList({ description: "The ways in which the month is incomplete." }),
  }),
});

builder.queryField("payrollClients", (t) =>
  t.field({
    type: [ClientType],
    resolve: async (_, _args, request) => listClients(request.runtime, (await sessionOf(request)).accountId),
  }),
);

builder.mutationFields((t) => ({
  chooseFileOfClients: t.boolean({
    description: "Sets the usual file of each of these clients.",
    args: { memberIds: t.arg({ type: ["Id"] }), format: t.arg({ type: FormatType }), layoutId: t.arg(LAYOUT_ARGUMENT) },
    async resolve(_, { memberIds, ...choice }, request) {
      const { accountId } = await sessionOf(request);
      return chooseFileOfClients(await enterClients(request.runtime, accountId, memberIds), choice);
    },
  }),
  exportClients: t.field({
    type: "Id",
    description: "One ZIP with the usual file of each of these clients, for every month that is new or has changed.",
    args: { memberIds: t.arg({ type: ["Id"] }) },
    async resolve(_, { memberIds }, request) {
      const { accountId } = await sessionOf(request);
      return asWritingTask(request, (task) => exportClients(task, accountId, memberIds));
    },
  }),
}));
