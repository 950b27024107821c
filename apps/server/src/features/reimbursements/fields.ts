import "./payment-fields.ts";
import "./payroll-route/limit-fields.ts";
import "./run-fields.ts";
import "./setting-fields.ts";
