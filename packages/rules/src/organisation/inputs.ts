import { z } from "zod";
import { idField, nameField, requiredText } from "../input/fields.ts";
import { LANGUAGES } from "../language.ts";

export const CLOCKS_PER_DAY = [1, 2, 4] as const;

export const newOrganisationInput = z.object({
  founderName: nameField,
  language: z.enum(LANGUAGES),
  name: nameField,
  country: requiredText(2),
  timeZone: requiredText(60),
  currency: requiredText(3),
  clocksPerDay: z.literal(CLOCKS_PER_DAY),
  sites: z
    .array(z.object({ name: nameField, city: nameField }))
    .min(1)
    .max(100),
});
export type NewOrganisationInput = z.output<typeof newOrganisationInput>;

export const projectInput = z.object({
  id: idField.nullish(),
  code: requiredText(30),
  name: nameField,
  customerId: idField.nullable().default(null),
  active: z.boolean(),
});
export type ProjectInput = z.output<typeof projectInput>;
