import { parseInput } from "@hr/rules/input/parse-input";
import { namedRecordInput } from "@hr/rules/organisation/inputs";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { pageType } from "../../graphql/paging.ts";
import { LIST_FILTER } from "./list-filter.ts";
import { listNamedRecords, loadNamedRecord, type NamedTable } from "./named-record-queries.ts";
import { saveNamedRecord } from "./save-named-record.ts";

const NamedRecordType = builder.simpleObject("NamedRecord", {
  description: "A customer or a profile.",
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), active: t.boolean() }),
});

const NamedRecordPageType = pageType(NamedRecordType);

const NamedRecordInput = builder.inputType("NamedRecordInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    name: t.string(),
    active: t.boolean({ defaultValue: true }),
  }),
});

function addFields(table: NamedTable, names: { one: string; save: string }): void {
  builder.queryField(table, (t) =>
    t.field({
      type: NamedRecordPageType,
      args: LIST_FILTER,
      resolve: (_, args, request) => asMember(request, (context) => listNamedRecords(context, table, args)),
    }),
  );
  builder.queryField(names.one, (t) =>
    t.field({
      type: NamedRecordType,
      args: { id: t.arg({ type: "Id" }) },
      resolve: (_, { id }, request) => asMember(request, (context) => loadNamedRecord(context, table, id)),
    }),
  );
  builder.mutationField(names.save, (t) =>
    t.field({
      type: "Id",
      args: { input: t.arg({ type: NamedRecordInput }) },
      resolve: (_, { input }, request) =>
        asMember(request, (context) => saveNamedRecord(context, table, parseInput(namedRecordInput, input))),
    }),
  );
}

addFields("customers", { one: "customer", save: "saveCustomer" });
addFields("profiles", { one: "profile", save: "saveProfile" });
