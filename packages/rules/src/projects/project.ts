import { z } from "zod";
import { idField, nameField, requiredText } from "../input/fields.ts";

export const projectInput = z.object({
  id: idField.nullish(),
  code: requiredText(30),
  name: nameField,
  customerId: idField.nullable().default(null),
  active: z.boolean(),
});
export type ProjectInput = z.output<typeof projectInput>;
