import { z } from "zod";
import { can, type Rights } from "../accounts/access.ts";
import type { Flags } from "../organisation/areas.ts";

export const WIDGETS = [
  "clock",
  "week",
  "leave",
  "approvals",
  "trips",
  "expenses",
  "vouchers",
  "smartWorking",
] as const;
export type Widget = (typeof WIDGETS)[number];

function startingWidgets(member: Rights): Widget[] {
  if (can(member, "people.manage")) return ["clock", "approvals", "week", "leave", "expenses"];
  if (can(member, "team.lead")) {
    return ["clock", "approvals", "week", "expenses", "trips", "leave", "vouchers", "smartWorking"];
  }
  return ["clock", "week", "leave", "expenses", "trips", "vouchers", "smartWorking"];
}

export const widgetChoiceInput = z.object({
  widgets: z
    .array(z.enum(WIDGETS))
    .max(WIDGETS.length)
    .refine((widgets) => new Set(widgets).size === widgets.length),
});

export interface WidgetFlags extends Flags {
  keepsTimesheet: boolean;
}

export function offeredWidgets(member: Rights, flags: WidgetFlags): Widget[] {
  const conditions: Partial<Record<Widget, boolean>> = {
    clock: flags.areas.includes("clocking"),
    week: flags.areas.includes("timesheets") && flags.keepsTimesheet,
    approvals: can(member, "team.lead"),
    trips: flags.areas.includes("trips"),
    expenses: flags.areas.includes("expenses"),
    vouchers: flags.mealVouchersEnabled,
    smartWorking: flags.smartWorkingEnabled,
  };
  return WIDGETS.filter((widget) => conditions[widget] ?? true);
}

/** A person's choice, or else the usual one for their work, less what they are not offered today. */
export function shownWidgets(chosen: Widget[] | null, member: Rights, flags: WidgetFlags): Widget[] {
  const offered = offeredWidgets(member, flags);
  return (chosen ?? startingWidgets(member)).filter((widget) => offered.includes(widget));
}

export function moveWidget(widgets: Widget[], widget: Widget, toIndex: number): Widget[] {
  const others = widgets.filter((other) => other !== widget);
  return [...others.slice(0, toIndex), widget, ...others.slice(toIndex)];
}
