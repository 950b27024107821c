import { moveWidget, offeredWidgets, shownWidgets, type Widget } from "@hr/rules/dashboard/widgets";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useForm, type FormStatus } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useWidgetName } from "../text.ts";
import { useEditText } from "./text.ts";

const CHOOSE_WIDGETS = graphql(`
  mutation ChooseWidgets($widgets: [Widget!]!) {
    chooseWidgets(widgets: $widgets)
  }
`);

interface WidgetForm {
  form: FormStatus;
  shown: Widget[];
  others: Widget[];
  /** The last change in words. */
  lastChange: string | null;
  /** Moves a widget to this index, or adds it there. */
  place: (widget: Widget, index: number) => void;
  remove: (widget: Widget) => void;
  reset: () => void;
}

export function useWidgetForm(saved: Widget[]): WidgetForm {
  const t = useEditText();
  const nameOf = useWidgetName();
  const navigator = useNavigator();
  const { member, flags } = useWorkplace();
  const chooseWidgets = useApiMutation(CHOOSE_WIDGETS);
  const [lastChange, setLastChange] = useState<string | null>(null);
  const form = useForm({ initial: { widgets: saved }, save: (choice) => chooseWidgets(choice).then(navigator.back) });
  const shown = form.values.widgets;

  function change(widgets: Widget[], inWords: string): void {
    form.set("widgets", widgets);
    setLastChange(inWords);
    AccessibilityInfo.announceForAccessibility(inWords);
  }

  function place(widget: Widget, index: number): void {
    const widgets = moveWidget(shown, widget, index);
    change(widgets, t("placed", { name: nameOf(widget), position: index + 1, all: widgets.length }));
  }

  function remove(widget: Widget): void {
    const widgets = shown.filter((other) => other !== widget);
    change(widgets, t("removed", { name: nameOf(widget) }));
  }

  return {
    form,
    shown,
    others: offeredWidgets(member, flags).filter((widget) => !shown.includes(widget)),
    lastChange,
    place,
    remove,
    reset: () => change(shownWidgets(null, member, flags), t("wasReset")),
  };
}
