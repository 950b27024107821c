export const DECIDE_EXTRA_TIME =
  "mutation ($decisions: [ExtraTimeDecisionInput!]!) { decideExtraTime(decisions: $decisions) }";
export const EXPLAIN_EXTRA_TIME =
  "mutation ($date: Date!, $reason: String!) { explainExtraTime(date: $date, reason: $reason) }";

const DAY_FIELDS = `name date reason deciderNames decision { id decidedByName } findings { kind minutes }
  extraTime { paidMinutes bankedMinutes refusedMinutes undecidedMinutes }`;

export const EXTRA_TIME_DAY = `query ($memberId: Id!, $date: Date!) {
  extraTimeDay(memberId: $memberId, date: $date) { ${DAY_FIELDS} }
}`;

export function extraTimeOn(person, date: string) {
  return person.send(EXTRA_TIME_DAY, { memberId: person.id, date });
}

/** Decides a day from a fresh form. With no minutes, it takes the decision back. */
export async function decideExtraTime(decider, person, date: string, minutes = {}) {
  const replacesId = (await extraTimeOn(person, date)).decision?.id;
  return decider.send(DECIDE_EXTRA_TIME, { decisions: [{ memberId: person.id, date, replacesId, ...minutes }] });
}

/** The days that the user is shown of their team's week. */
export async function teamWeekOf(user, weekStart = "2027-03-01") {
  const { items } = await user.send(
    `query ($weekStart: Date!) {
      extraTimeWeek(weekStart: $weekStart, page: { limit: 200 }) { items { days { memberId ${DAY_FIELDS} } } }
    }`,
    { weekStart },
  );
  return items.flatMap(({ days }) => days);
}
