import { ROLES } from "@hr/rules/accounts/roles";
import { LANGUAGES } from "@hr/rules/language";
import { builder } from "./builder.ts";

export const RoleType = builder.enumType("Role", { values: ROLES });
export const LanguageType = builder.enumType("Language", { values: LANGUAGES });

export const WriteInput = builder.inputType("WriteInput", {
  description: "Identifies a write that a device may send more than once. A repeat changes nothing.",
  fields: (t) => ({ id: t.field({ type: "Id" }), memberId: t.field({ type: "Id" }) }),
});
