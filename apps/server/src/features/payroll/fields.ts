import "./closing/fields.ts";
import "./day/fields.ts";
import "./documents/fields.ts";
import "./month/fields.ts";
import "./rule-preview/fields.ts";
import "./settings-fields.ts";
