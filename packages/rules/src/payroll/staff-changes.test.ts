import { expect, test } from "vitest";
import { anAccount } from "../../test/leave.ts";
import { aCalendar } from "../../test/working-time.ts";
import { periodOfMonth } from "../calendar/dates.ts";
import { staffChangesOf } from "./staff-changes.ts";

test("a request that still waits takes nothing off a leaver's remaining leave", () => {
  const employments = [{ hireDate: "2020-01-01", leavingDate: "2027-03-31" }];
  const account = anAccount({ employments, booked: [{ date: "2027-03-08", amount: 1, pending: true }] });

  const changes = staffChangesOf(aCalendar({ employments }), [account], periodOfMonth("2027-03"));

  expect(changes).toMatchObject([{ kind: "left", leaveLeft: [{ amount: 6.5 }] }]);
});
