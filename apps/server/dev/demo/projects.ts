import { randomUUID } from "node:crypto";
import { addDays } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import type { Budget } from "@hr/rules/projects/project";
import type { MemberContext } from "../../src/context/context.ts";
import { saveWorkflow } from "../../src/features/approvals/workflows/save-workflow.ts";
import { selectWholeProjects, type Project } from "../../src/features/projects/project-queries.ts";
import { saveProject } from "../../src/features/projects/save-project.ts";
import { loadWeek } from "../../src/features/timesheets/queries.ts";
import { submitWeek } from "../../src/features/timesheets/submit-week.ts";
import { startTimer } from "../../src/features/timesheets/timer/start-timer.ts";
import { FOUNDER, type CastMember } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

interface Plan extends Partial<Budget> {
  lead: string;
  /** Its members are the people of this city. Without one, everyone may book hours. */
  city?: CastMember["city"];
  tasks?: string[];
}

const PLANS: Record<string, Plan> = {
  "ALP-01": { lead: "Giulia Rossi", tasks: ["Design", "Build", "Commissioning"], budgetMinutes: 2400 * 60 },
  "ALP-02": { lead: "Sara Colombo", tasks: ["Support", "Inspections"] },
  "TEV-01": { lead: "Francesca Romano", city: "Roma", tasks: ["Analysis", "Development"], budgetAmount: 150_000_00 },
  "MOL-01": { lead: "Federico Bruno", city: "Torino" },
  "INT-01": { lead: "Marco Bianchi" },
};

export async function seedProjects(demo: Demo): Promise<void> {
  await act(demo, personNamed(demo, FOUNDER.name), localTime(demo.period.start, "07:00"), async (context) => {
    for (const [code, { lead, city, tasks = [], ...budget }] of Object.entries(PLANS)) {
      const { id, name, customerId } = await projectWithCode(context, code);
      await saveProject(context, {
        id,
        code,
        name,
        customerId,
        active: true,
        leadId: personNamed(demo, lead).id,
        memberIds: demo.people.filter((person) => person.city === city).map((person) => person.id),
        tasks: tasks.map((task) => ({ name: task })),
        ...budget,
      });
    }
  });
  await sendWeekToLeads(demo);
  await startGiuliasTimer(demo);
}

function projectWithCode(context: MemberContext, code: string): Promise<Project> {
  return selectWholeProjects(context).where("code", "=", code).executeTakeFirstOrThrow();
}

/** The demo employee leads a project, and so finds a colleague's hours in her inbox. */
async function sendWeekToLeads(demo: Demo): Promise<void> {
  const now = demo.runtime.clock();
  const lastWeek = addDays(demo.period.end, -7);
  await act(demo, personNamed(demo, "Marco Bianchi"), now, (context) =>
    saveWorkflow(context, {
      subject: "timesheet",
      scope: "team",
      steps: [{ kind: "lead", personId: null, amountOver: null }],
    }),
  );
  await act(demo, personNamed(demo, "Mei Lin Zhou"), now, async (context) => {
    const { entries } = await loadWeek(context.db, context.member.id, lastWeek);
    if (entries.length > 0) await submitWeek(context, lastWeek);
  });
}

function startGiuliasTimer(demo: Demo): Promise<void> {
  return act(demo, personNamed(demo, "Giulia Rossi"), demo.runtime.clock(), async (context) => {
    const { id: projectId, tasks } = await projectWithCode(context, "ALP-01");
    const taskId = tasks.find(({ name }) => name === "Design")?.id ?? null;
    await startTimer(context, { id: randomUUID(), projectId, taskId, billable: true }, addMinutes(context.now, -25));
  });
}
