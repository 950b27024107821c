import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Button } from "../../../ui/button.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useSetupText } from "./text.ts";
import { useSetupSteps } from "./use-setup-steps.ts";

const HIDE_SETUP = graphql(`
  mutation HideSetup($hidden: Boolean! = true) {
    hideSetup(hidden: $hidden)
  }
`);

/** For HR only. It draws nothing once every step is done. */
export function SetupChecklist({ offersToShow = false }: { offersToShow?: boolean }): ReactNode {
  const t = useSetupText();
  const { steps, hidden } = useSetupSteps();
  const hideSetup = useApiMutation(HIDE_SETUP);
  const doneCount = steps.filter(({ done }) => done).length;
  if (doneCount === steps.length) return null;
  if (hidden) {
    return (
      offersToShow && (
        <Section>
          <Row icon={ListChecks} title={t("show")} onPress={() => hideSetup({ hidden: false })} />
        </Section>
      )
    );
  }

  return (
    <Section
      title={t("title", { done: doneCount, all: steps.length })}
      aside={<Button kind="plain" label={t("hide")} onPress={() => hideSetup({ hidden: true })} />}
    >
      {steps.map(({ name, done, open }) =>
        done ? (
          <Row
            key={name}
            leading={<Icon icon={CircleCheck} colour="good" />}
            title={t(name)}
            trailing={<Badge tone="good" label={t("done")} />}
          />
        ) : (
          <Row key={name} icon={Circle} title={t(name)} subtitle={t(`${name}Hint`)} onPress={open} />
        ),
      )}
    </Section>
  );
}
