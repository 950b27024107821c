import "./balances/balance-fields.ts";
import "./booking-fields.ts";
import "./calendar/calendar-fields.ts";
import "./categories/category-fields.ts";
import "./request-fields.ts";
import "./shutdowns/shutdown-fields.ts";
