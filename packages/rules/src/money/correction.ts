import { z } from "zod";
import { requiredText } from "../input/fields.ts";

/** Whatever takes back or corrects a record of money says why. */
export const correctionReason = z.object({ reason: requiredText(500) });
