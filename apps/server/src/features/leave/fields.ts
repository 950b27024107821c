import "./balance-fields.ts";
import "./booking-fields.ts";
import "./calendar-fields.ts";
import "./category-fields.ts";
import "./request-fields.ts";
