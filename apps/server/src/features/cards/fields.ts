import "./card-fields.ts";
import "./charge-fields.ts";
import "./statement-fields.ts";
