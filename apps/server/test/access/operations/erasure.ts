import {
  aLeaverOfLongAgo,
  ERASE_PERSON,
  ERASURE_CHECK,
  RETAINED_LEAVERS,
  SAVE_RETENTION_YEARS,
} from "@hr/testing/erasure";
import { ANY_HR, only } from "../answers.ts";

const aLeaver = ({ hr }) => aLeaverOfLongAgo(hr);

export const operations = {
  retentionYears: { answers: ANY_HR, document: "{ retentionYears }" },
  saveRetentionYears: { answers: ANY_HR, document: SAVE_RETENTION_YEARS },
  retainedLeavers: { answers: ANY_HR, document: RETAINED_LEAVERS, arrange: aLeaver },
  erasureCheck: { answers: only("hr"), document: ERASURE_CHECK, arrange: aLeaver },
  erasePerson: { answers: only("hr"), document: ERASE_PERSON, arrange: aLeaver },
};
