import "./booking-fields.ts";
import "./category-fields.ts";
