import { API_KEYS, CREATE_API_KEY, REVOKE_API_KEY, SEND_PUNCHES } from "@hr/testing/api-keys";
import { START } from "../../fixtures.ts";
import { ANY_HR, only } from "../answers.ts";

const aKey = ({ hr }) => hr.send(CREATE_API_KEY);

export const operations = {
  apiKeys: { answers: ANY_HR, document: API_KEYS, arrange: aKey },
  createApiKey: { answers: ANY_HR, document: CREATE_API_KEY },
  revokeApiKey: { answers: only("hr"), document: REVOKE_API_KEY, arrange: aKey },
  sendPunches: {
    answers: only(),
    document: SEND_PUNCHES,
    arrange: ({ employee }) => ({ punches: [{ memberId: employee.id, at: START }] }),
  },
};
