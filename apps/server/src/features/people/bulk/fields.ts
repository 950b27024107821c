import { parseInput } from "@hr/rules/input/parse-input";
import { BULK_FIELDS, bulkChangeInput } from "@hr/rules/people/bulk-change";
import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { changePeople } from "./change-people.ts";
import { listBulkChanges } from "./changes.ts";
import { undoBulkChange } from "./undo-bulk-change.ts";

const BulkFieldType = builder.enumType("BulkField", { values: BULK_FIELDS });

const BulkChangeInput = builder.inputType("BulkChangeInput", {
  description: "Give the value that goes with `field`. Null takes a manager, department or profile away.",
  fields: (t) => ({
    memberIds: t.field({ type: ["Id"] }),
    field: t.field({ type: BulkFieldType }),
    managerId: t.field({ type: "Id", required: false }),
    department: t.string({ required: false }),
    profileId: t.field({ type: "Id", required: false }),
    siteId: t.field({ type: "Id", required: false }),
    validFrom: t.field({ type: "Date", required: false, description: "The first day at the site." }),
  }),
});

const BulkChangeType = builder.simpleObject("BulkChange", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    madeAt: t.field({ type: "Instant" }),
    field: t.field({ type: BulkFieldType }),
    valueName: t.string({ nullable: true }),
    people: t.int(),
  }),
});

const UndoType = builder.simpleObject("BulkUndo", {
  fields: (t) => ({
    restored: t.int(),
    kept: t.int({ description: "People who have been changed again, or whose former manager can no longer lead." }),
  }),
});

builder.queryField("bulkChanges", (t) =>
  t.field({
    type: [BulkChangeType],
    description: "What the caller did with `changePeople` and can still undo.",
    resolve: (_, _args, request) => asMember(request, listBulkChanges),
  }),
);

builder.mutationFields((t) => ({
  changePeople: t.int({
    description: "Gives for how many of them the value was new.",
    args: { input: t.arg({ type: BulkChangeInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => changePeople(context, parseInput(bulkChangeInput, input))),
  }),
  undoBulkChange: t.field({
    type: UndoType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => undoBulkChange(context, id)),
  }),
}));
