import { z } from "zod";

// Otherwise zod tries `eval` as it makes the first schema, which the page's security policy forbids and reports.
z.config({ jitless: true });
