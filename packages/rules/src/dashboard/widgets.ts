import { z } from "zod";
import { MANAGING_ROLES, type Role } from "../accounts/roles.ts";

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

const STARTING_WIDGETS: Record<Role, Widget[]> = {
  employee: ["clock", "week", "leave", "expenses", "trips", "vouchers", "smartWorking"],
  manager: ["clock", "approvals", "week", "expenses", "trips", "leave", "vouchers", "smartWorking"],
  hr: ["clock", "approvals", "week", "leave", "expenses"],
  payroll: [],
};

export const widgetChoiceInput = z.object({
  widgets: z
    .array(z.enum(WIDGETS))
    .max(WIDGETS.length)
    .refine((widgets) => new Set(widgets).size === widgets.length),
});

interface Flags {
  mealVouchersEnabled: boolean;
  smartWorkingEnabled: boolean;
}

export function offeredWidgets(role: Role, flags: Flags): Widget[] {
  const conditions: Partial<Record<Widget, boolean>> = {
    approvals: MANAGING_ROLES.includes(role),
    vouchers: flags.mealVouchersEnabled,
    smartWorking: flags.smartWorkingEnabled,
  };
  return WIDGETS.filter((widget) => conditions[widget] ?? true);
}

/** A person's choice, or without one their role's, less what they are not offered today. */
export function shownWidgets(chosen: Widget[] | null, role: Role, flags: Flags): Widget[] {
  const offered = offeredWidgets(role, flags);
  return (chosen ?? STARTING_WIDGETS[role]).filter((widget) => offered.includes(widget));
}

export function moveWidget(widgets: Widget[], widget: Widget, toIndex: number): Widget[] {
  const others = widgets.filter((other) => other !== widget);
  return [...others.slice(0, toIndex), widget, ...others.slice(toIndex)];
}
