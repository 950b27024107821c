import { z } from "zod";
import { ROLES } from "../accounts/roles.ts";
import { dateField, emailField, idField, nameField } from "../input/fields.ts";
import { LANGUAGES } from "../language.ts";

export const invitationInput = z.object({
  name: nameField,
  email: emailField,
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  managerId: idField.nullish(),
  siteId: idField.nullish(),
  hireDate: dateField.nullish(),
});
export type InvitationInput = z.output<typeof invitationInput>;
