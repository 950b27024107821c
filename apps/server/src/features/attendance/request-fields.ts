import { correctionInput, OCCURRENCES } from "@hr/rules/attendance/correction";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { requestCorrection } from "./request-correction.ts";
import { loadRequestDetail } from "./request-queries.ts";
import { CauseType, PunchKindType, PunchType, StatusType } from "./types.ts";

const OccurrenceType = builder.enumType("TimeOccurrence", {
  description: "Which of the two is meant, when the clocks go back and show a time twice.",
  values: OCCURRENCES,
});

export const TypedPunchInput = builder.inputType("TypedPunchInput", {
  fields: (t) => ({
    kind: t.field({ type: PunchKindType }),
    time: t.string({ description: "`HH:MM` at the person's site." }),
    occurrence: t.field({ type: OccurrenceType, required: false }),
  }),
});

const CorrectionInput = builder.inputType("AttendanceCorrectionInput", {
  fields: (t) => ({
    memberId: t.field({ type: "Id", required: false }),
    date: t.field({ type: "Date" }),
    punches: t.field({ type: [TypedPunchInput] }),
    replacesIds: t.field({
      type: ["Id"],
      defaultValue: [],
      description: "The punches that the typed ones stand in for.",
    }),
    reason: t.string(),
  }),
});

const RequestDetailType = builder.simpleObject("AttendanceRequestDetail", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    raisedByName: t.string({ nullable: true }),
    date: t.field({ type: "Date" }),
    status: t.field({ type: StatusType }),
    cause: t.field({ type: CauseType }),
    reason: t.string(),
    smartWorking: t.boolean(),
    endsSmartWorking: t.boolean(),
    before: t.field({ type: [PunchType] }),
    after: t.field({ type: [PunchType] }),
  }),
});

builder.queryField("attendanceRequest", (t) =>
  t.field({
    type: RequestDetailType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadRequestDetail(context, id)),
  }),
);

builder.mutationField("requestAttendanceCorrection", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: CorrectionInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => requestCorrection(context, parseInput(correctionInput, input))),
  }),
);
