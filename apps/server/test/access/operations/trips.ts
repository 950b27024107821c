import { NEW_TRIP, REQUEST_TRIP } from "../../builders/trips.ts";
import { ANY_EMPLOYEE } from "../answers.ts";

export const operations = {
  requestTrip: { answers: ANY_EMPLOYEE, document: REQUEST_TRIP, arrange: () => ({ input: NEW_TRIP }) },
};
