import { HOLIDAY_KINDS, holidayEditInput, holidayImportInput, holidayInput } from "@hr/rules/holidays/inputs";
import { yearField } from "@hr/rules/input/fields";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { editImportedHoliday } from "./edit-imported-holiday.ts";
import { importHolidays } from "./import-holidays.ts";
import { listHolidayRegions, loadHoliday, loadHolidayYear } from "./queries.ts";
import { removeHoliday } from "./remove-holiday.ts";
import { saveHoliday } from "./save-holiday.ts";

const HolidayKindType = builder.enumType("HolidayKind", { values: HOLIDAY_KINDS });

const HolidayType = builder.simpleObject("Holiday", {
  description: "A holiday that HR entered.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    kind: t.field({ type: HolidayKindType }),
    name: t.string(),
    date: t.field({ type: "Date" }),
    yearly: t.boolean(),
    siteId: t.field({ type: "Id", nullable: true }),
    siteName: t.string({ nullable: true }),
  }),
});

const SiteHolidayType = builder.simpleObject("SiteHoliday", {
  fields: (t) => ({
    id: t.field({ type: "Id", nullable: true, description: "Set for a holiday that HR entered." }),
    original: t.field({ type: "Date", nullable: true, description: "Set for an imported one: its bundled date." }),
    date: t.field({ type: "Date" }),
    name: t.string(),
    kind: t.field({ type: HolidayKindType }),
    removed: t.boolean(),
  }),
});

const HolidayRegionType = builder.simpleObject("HolidayRegion", {
  fields: (t) => ({ code: t.string(), name: t.string() }),
});

const HolidayYearType = builder.simpleObject("HolidayYear", {
  fields: (t) => ({
    country: t.string(),
    region: t.field({ type: HolidayRegionType, nullable: true }),
    holidays: t.field({ type: [SiteHolidayType] }),
  }),
});

const HolidayInput = builder.inputType("HolidayInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    siteId: t.field({ type: "Id", required: false, description: "Without it, the holiday holds at every site." }),
    name: t.string(),
    date: t.field({ type: "Date" }),
    kind: t.field({ type: HolidayKindType }),
    yearly: t.boolean({ defaultValue: false, description: "A patron saint's day always is." }),
  }),
});

const HolidayEditInput = builder.inputType("HolidayEditInput", {
  fields: (t) => ({
    country: t.string(),
    original: t.field({ type: "Date" }),
    name: t.string(),
    date: t.field({ type: "Date" }),
    removed: t.boolean({ defaultValue: false }),
  }),
});

const HolidayImportInput = builder.inputType("HolidayImportInput", {
  fields: (t) => ({
    country: t.string(),
    region: t.string({ required: false }),
    siteId: t.field({ type: "Id", required: false, description: "Without it, all of the country's sites." }),
  }),
});

builder.queryFields((t) => ({
  holidayYear: t.field({
    type: HolidayYearType,
    args: { siteId: t.arg({ type: "Id" }), year: t.arg.int() },
    resolve: (_, { siteId, year }, request) =>
      asMember(request, (context) => loadHolidayYear(context, siteId, parseInput(yearField, year))),
  }),
  holiday: t.field({
    type: HolidayType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadHoliday(context, id)),
  }),
  holidayRegions: t.field({
    type: [HolidayRegionType],
    args: { country: t.arg.string() },
    resolve: (_, { country }, request) => asMember(request, (context) => listHolidayRegions(context, country)),
  }),
}));

builder.mutationFields((t) => ({
  importHolidays: t.int({
    args: { input: t.arg({ type: HolidayImportInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => importHolidays(context, parseInput(holidayImportInput, input))),
  }),
  editImportedHoliday: t.field({
    type: "Date",
    args: { input: t.arg({ type: HolidayEditInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => editImportedHoliday(context, parseInput(holidayEditInput, input))),
  }),
  saveHoliday: t.field({
    type: "Id",
    args: { input: t.arg({ type: HolidayInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveHoliday(context, parseInput(holidayInput, input))),
  }),
  removeHoliday: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => removeHoliday(context, id)),
  }),
}));
