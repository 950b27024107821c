import { Refusal } from "@hr/rules/refusals/refusal";
import { refusalDetails } from "../../../api/refusal-details.ts";

/** A refusal that the server has put inside an answer. */
export function refusalOf(json: string): Refusal {
  return Refusal.from(refusalDetails.parse(JSON.parse(json)));
}
