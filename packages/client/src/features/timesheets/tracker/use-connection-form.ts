import { parseInput } from "@hr/rules/input/parse-input";
import { trackerInput, type TrackerInput } from "@hr/rules/timesheets/tracker";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import type { Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { useTrackerText } from "./text.ts";
import type { Tracker } from "./time-tracker.ts";

const TRY_TRACKER = graphql(`
  mutation TryTracker($input: TrackerInput!) {
    found: tryTracker(input: $input) {
      entries
      people
    }
  }
`);

const SAVE_TRACKER = graphql(`
  mutation SaveTracker($input: TrackerInput!) {
    saveTracker(input: $input)
  }
`);

const DISCONNECT_TRACKER = graphql(`
  mutation DisconnectTracker {
    disconnectTracker
  }
`);

interface Found {
  entries: number;
  people: number;
}

interface ConnectionForm {
  form: Form<TrackerInput>;
  /** What a test of the values now in the form has found. */
  found: Found | null;
  test: () => void;
  disconnect: () => Promise<void>;
}

export function useConnectionForm(tracker: Tracker | null): ConnectionForm {
  const t = useTrackerText();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const tryTracker = useApiMutation(TRY_TRACKER);
  const saveTracker = useApiMutation(SAVE_TRACKER);
  const disconnectTracker = useApiMutation(DISCONNECT_TRACKER);
  const [trial, setTrial] = useState<{ values: string; found: Found } | null>(null);

  const { service = "kimai", address = "", workspace = "", nightly = false } = tracker ?? {};
  const initial = { service, address, workspace, token: "", nightly };
  const form = useEditForm<TrackerInput>({
    initial,
    async save(values, revision) {
      await saveTracker({ input: parseInput(trackerInput, values) }, revision);
      navigator.back();
    },
  });

  async function test(values: TrackerInput): Promise<void> {
    setTrial(null);
    const { found } = await tryTracker({ input: parseInput(trackerInput, values) });
    setTrial({ values: JSON.stringify(values), found });
  }

  async function disconnect(): Promise<void> {
    const question = { title: t("disconnectTitle"), message: t("disconnectMessage"), action: t("disconnect") };
    if (await confirm({ ...question, destructive: true }))
      form.submitWith(() => disconnectTracker({}).then(navigator.back));
  }

  const typed = JSON.stringify(form.values);
  return {
    // A test saves nothing, so leaving after one still asks.
    form: { ...form, unsaved: typed !== JSON.stringify(initial) },
    found: trial?.values === typed ? trial.found : null,
    test: () => form.submitWith(test),
    disconnect,
  };
}
