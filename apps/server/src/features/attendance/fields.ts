import "./batches/fields.ts";
import "./clock-fields.ts";
import "./extra-time/fields.ts";
import "./grid/fields.ts";
import "./record-fields.ts";
import "./request-fields.ts";
import "./settings-fields.ts";
import "./team-fields.ts";
