import { groupBy } from "../group-by.ts";
import { foldName } from "../imports/cells.ts";
import { indexPeople, personKey, type ListedPerson, type PeopleIndex } from "../imports/find-person.ts";
import { theOnly } from "../imports/finders.ts";
import { indexProjects, type ProjectIndex } from "../projects/listed-projects.ts";
import { Refusal } from "../refusals/refusal.ts";
import { trackedKey, trackedName, type NameKind, type TrackedTime } from "./tracked-time.ts";

/** All that a tracker's names can be matched with. */
export interface NameIndex {
  people: (ListedPerson & { id: string })[];
  projects: { id: string; code: string; name: string; customerName: string | null }[];
  /** HR's answers, which win over anything but a payroll number. */
  answers: { kind: NameKind; key: string; ignored: boolean; targetId: string | null }[];
}

type People = PeopleIndex<NameIndex["people"][number]>;
type Projects = ProjectIndex<NameIndex["projects"][number]>;

export interface MatchedTime {
  time: TrackedTime;
  memberId: string;
  projectId: string | null;
}

interface UnknownName {
  time: TrackedTime;
  kind: NameKind;
  name: string;
  /** Whose time it is, if that much is known. */
  memberId: string | null;
}

export interface Matching {
  matched: MatchedTime[];
  unknown: UnknownName[];
}

interface Match {
  ignored?: boolean;
  targetId: string | null;
}

/** Finds each entry's person and project, and never guesses. A file's owner is the member who uploaded it. */
export function matchNames(times: readonly TrackedTime[], book: NameIndex, ownerId: string | null = null): Matching {
  const answers = new Map(book.answers.map((answer) => [`${answer.kind} ${answer.key}`, answer]));
  const answerFor = (kind: NameKind, time: TrackedTime): Match | undefined =>
    answers.get(`${kind} ${trackedKey(kind, time)}`);
  const people = indexPeople(book.people);
  const projects = indexProjects(book.projects);

  const matched: MatchedTime[] = [];
  const unknown: UnknownName[] = [];
  for (const time of times) {
    const person = numberedPerson(people, time) ?? answerFor("person", time) ?? namedPerson(people, time, ownerId);
    const project = answerFor("project", time) ?? findProject(projects, time);
    if (person?.ignored || project?.ignored) continue;

    const memberId = person?.targetId ?? null;
    if (!memberId) unknown.push({ time, kind: "person", name: trackedName("person", time), memberId });
    if (!project) unknown.push({ time, kind: "project", name: trackedName("project", time), memberId });
    if (memberId && project) matched.push({ time, memberId, projectId: project.targetId });
  }
  return { matched, unknown };
}

/** Another program may number people in its own way, so a name beside the number must be that person's. */
function numberedPerson(people: People, { email, personName, payrollNumber }: TrackedTime): Match | undefined {
  if (email || !payrollNumber) return undefined;
  const numbered = people.byPayrollNumber(payrollNumber);
  return matchOf(numbered.filter(({ name }) => !personName || personKey(name) === personKey(personName)));
}

/**
 * By e-mail address. A name proves nothing, since anyone can take one, so it needs HR's answer.
 * Only a file's owner is known by name, or by none: they can read all of it anyway.
 */
function namedPerson(people: People, time: TrackedTime, ownerId: string | null): Match | undefined {
  const name = trackedName("person", time);
  if (!name) return { targetId: ownerId };
  const addressed = matchOf(people.byEmail(name));
  if (addressed || time.email) return addressed;
  const bearer = matchOf(people.byName(name));
  return bearer?.targetId === ownerId ? bearer : undefined;
}

function findProject(projects: Projects, { projectCode, projectName, customerName }: TrackedTime): Match | undefined {
  if (!projectCode && !projectName) return { targetId: null };
  return matchOf(projects.byCode(projectCode || projectName)) ?? matchOf(projects.byName(projectName, customerName));
}

function matchOf(found: { id: string }[]): Match | undefined {
  const only = theOnly(found);
  return only && { targetId: only.id };
}

/** The first use of each name. */
export function distinctNames(unknown: readonly UnknownName[]): UnknownName[] {
  const uses = groupBy(unknown, ({ kind, name }) => `${kind} ${foldName(name)}`);
  return [...uses.values()].flatMap((group) => group.slice(0, 1));
}

export const UNKNOWN_NAME_CODES = { person: "TRACKED_PERSON_UNKNOWN", project: "TRACKED_PROJECT_UNKNOWN" } as const;

export function unknownNameRefusal({ kind, name }: UnknownName): Refusal {
  return new Refusal(UNKNOWN_NAME_CODES[kind], { values: { name } });
}
