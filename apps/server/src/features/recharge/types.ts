import { groupBy } from "@hr/rules/group-by";
import { mentionsRates, NO_PRICE, priceOfHours } from "@hr/rules/recharge/hours-price";
import { sumOf } from "@hr/rules/sum";
import { builder } from "../../graphql/builder.ts";
import type { Statement, Undo } from "./draft-statement.ts";

export const HOURS_AMOUNT = {
  nullable: true,
  description: "Of the hours that have a rate. Null if none has.",
} as const;
export const UNPRICED_MINUTES = {
  description: "The hours without a rate. Zero where no rates are used, or may be seen.",
};

const HeadingType = builder.simpleInterface("RechargeHeading", {
  fields: (t) => ({
    customerId: t.field({ type: "Id" }),
    customerName: t.string(),
    total: t.field({ type: "MinorUnits", description: "Of the expenses." }),
    hoursAmount: t.field({ type: "MinorUnits", ...HOURS_AMOUNT }),
    unpricedMinutes: t.int(UNPRICED_MINUTES),
    grandTotal: t.field({ type: "MinorUnits", description: "`total` and `hoursAmount` together." }),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
  }),
});

const UndoType = builder.objectRef<Undo>("StatementUndo").implement({
  fields: (t) => ({
    at: t.field({ type: "Instant", resolve: ({ at }) => new Date(at) }),
    byName: t.exposeString("byName"),
    reason: t.exposeString("reason"),
  }),
});

export const UnbilledCustomerType = builder.simpleObject("UnbilledCustomer", {
  interfaces: [HeadingType],
  fields: (t) => ({ hoursOnly: t.boolean() }),
});

export const BilledHeadingType = builder.simpleObject("BilledHeading", {
  interfaces: [HeadingType],
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    invoiceReference: t.string(),
    hoursOnly: t.boolean(),
    undo: t.field({ type: UndoType, nullable: true }),
  }),
});

const ProjectHoursType = builder.simpleObject("BillableProjectHours", {
  fields: (t) => ({
    projectId: t.field({ type: "Id" }),
    projectCode: t.string(),
    projectName: t.string(),
    minutes: t.int(),
    earlierMinutes: t.int({ description: "The part of `minutes` from periods that were billed before." }),
    hoursAmount: t.field({ type: "MinorUnits", ...HOURS_AMOUNT }),
    unpricedMinutes: t.int(UNPRICED_MINUTES),
  }),
});

export const StatementType = builder.objectRef<Statement>("RechargeStatement").implement({
  interfaces: [HeadingType],
  fields: (t) => ({
    invoiceReference: t.exposeString("invoiceReference", { nullable: true }),
    undo: t.expose("undo", { type: UndoType, nullable: true }),
    hours: t.field({
      type: [ProjectHoursType],
      description: "Approved billable hours that no other statement has. They are not part of `total`.",
      resolve: (statement) =>
        [...groupBy(statement.hours, ({ projectCode }) => projectCode).values()].map((people) => ({
          ...people[0],
          ...(mentionsRates(statement) ? priceOfHours(people) : NO_PRICE),
          minutes: sumOf(people, ({ minutes }) => minutes),
          earlierMinutes: sumOf(people, ({ minutes, earlier }) => (earlier ? minutes : 0)),
        })),
    }),
  }),
});

export const StatementLineType = builder.simpleObject("RechargeLine", {
  fields: (t) => ({
    expenseId: t.field({ type: "Id" }),
    memberId: t.field({ type: "Id" }),
    memberName: t.string(),
    date: t.field({ type: "Date" }),
    description: t.string(),
    projectName: t.string(),
    amount: t.field({ type: "MinorUnits" }),
    timesBilled: t.int({ description: "Above zero, the amount is a difference from what was billed before." }),
    revision: t.field({
      type: "Id",
      nullable: true,
      description: "Of the expense. Null once it is billed or deleted.",
    }),
    reviewerName: t.string({ nullable: true }),
  }),
});

export const HourLineType = builder.simpleObject("RechargeHourLine", {
  description: "A person's hours on a project, at one rate and within one month.",
  fields: (t) => ({
    projectCode: t.string(),
    projectName: t.string(),
    memberId: t.field({ type: "Id" }),
    memberName: t.string(),
    start: t.field({ type: "Date" }),
    end: t.field({ type: "Date" }),
    earlier: t.boolean({ description: "Its days are in a period that was billed before." }),
    minutes: t.int(),
    rate: t.field({ type: "MinorUnits", nullable: true, description: "For an hour." }),
    amount: t.field({ type: "MinorUnits", nullable: true, description: "Null without a rate." }),
  }),
});
