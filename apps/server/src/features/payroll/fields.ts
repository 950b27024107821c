import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { exportAttendance } from "./export-attendance.ts";

builder.mutationField("exportAttendance", (t) =>
  t.field({
    type: "Id",
    args: { month: t.arg({ type: "Month" }) },
    resolve: (_, { month }, request) => asMember(request, (context) => exportAttendance(context, month)),
  }),
);
