import { asMember, asWritingTask } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { FormatType, LAYOUT_ARGUMENT, SelectionInput } from "../month/types.ts";
import { exportMonth } from "./export-month.ts";
import { exportSheet } from "./export-sheet.ts";
import { chooseUsualFile } from "./usual-file.ts";

builder.mutationFields((t) => ({
  exportAttendance: t.field({
    type: "Id",
    args: {
      selection: t.arg({ type: SelectionInput }),
      format: t.arg({ type: FormatType }),
      layoutId: t.arg(LAYOUT_ARGUMENT),
    },
    resolve: (_, args, request) => asWritingTask(request, (task) => exportMonth(task, args)),
  }),
  exportAttendanceSheet: t.field({
    type: "Id",
    args: { selection: t.arg({ type: SelectionInput }), memberId: t.arg({ type: "Id" }) },
    resolve: (_, args, request) => asMember(request, (context) => exportSheet(context, args)),
  }),
  chooseUsualPayrollFile: t.boolean({
    description: "Sets the file that the caller takes from this organisation each month.",
    args: { format: t.arg({ type: FormatType }), layoutId: t.arg(LAYOUT_ARGUMENT) },
    resolve: (_, choice, request) => asMember(request, (context) => chooseUsualFile(context, choice)),
  }),
}));
