import { ACTIVE, NAME } from "../organisation/labels.ts";

export const THE_PROJECT = { en: "the project", it: "il progetto" };

export const PROJECT_LABELS = {
  code: { en: "Code", it: "Codice" },
  name: NAME,
  customerName: { en: "Customer", it: "Cliente" },
  active: ACTIVE,
};
