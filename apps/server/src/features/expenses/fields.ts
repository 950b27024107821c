import "./amendments/fields.ts";
import "./expense-fields.ts";
import "./export/fields.ts";
import "./option-fields.ts";
import "./rates/fields.ts";
import "./expense-reports/fields.ts";
import "./setting-fields.ts";
