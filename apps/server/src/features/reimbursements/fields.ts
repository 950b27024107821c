import "./payment-fields.ts";
import "./run-fields.ts";
import "./setting-fields.ts";
