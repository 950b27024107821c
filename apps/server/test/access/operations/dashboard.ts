import { CHOOSE_WIDGETS } from "@hr/testing/dashboard";
import { ANY_EMPLOYEE } from "../answers.ts";

export const operations = {
  dashboard: { answers: ANY_EMPLOYEE, document: "{ dashboard { rejections { subjectId } trips { items { id } } } }" },
  chooseWidgets: { answers: ANY_EMPLOYEE, document: CHOOSE_WIDGETS, arrange: () => ({ widgets: ["trips"] }) },
};
