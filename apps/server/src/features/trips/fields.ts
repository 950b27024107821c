import "./action-fields.ts";
import "./allowance-fields.ts";
import "./query-fields.ts";
