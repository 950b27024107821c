import { asMember } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { exportPersonalData } from "./export-personal-data.ts";

builder.mutationField("exportPersonalData", (t) =>
  t.field({
    description: "Starts the export of all that is held about one person, and gives the export's id.",
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => exportPersonalData(context, id)),
  }),
);
