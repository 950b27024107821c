import { can } from "@hr/rules/accounts/access";
import { NOTICE_TOPICS, type NoticeTopic } from "@hr/rules/notifications/topics";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { SwitchField } from "../../ui/fields/switch-field.tsx";
import { Section } from "../../ui/layout/section.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { PhonePreferences } from "./phone/phone-preferences.tsx";
import { useNoticesText } from "./text.ts";

const EMAIL_TOPICS = graphql(`
  query EmailTopics {
    emailTopics
  }
`);

const CHOOSE_EMAIL_TOPICS = graphql(`
  mutation ChooseEmailTopics($topics: [NoticeTopic!]!) {
    chooseEmailTopics(topics: $topics)
  }
`);

/** A payroll consultant neither asks for approval nor gives it. */
const CONSULTANT_TOPICS: NoticeTopic[] = ["changes"];

export default function PreferencesScreen(): ReactNode {
  const query = useApiQuery(EMAIL_TOPICS, {}, { fresh: true });
  return <Loaded query={query}>{({ emailTopics }) => <PreferencesForm saved={emailTopics} />}</Loaded>;
}

function PreferencesForm({ saved }: { saved: NoticeTopic[] }): ReactNode {
  const t = useNoticesText();
  const navigator = useNavigator();
  const chooseEmailTopics = useApiMutation(CHOOSE_EMAIL_TOPICS);
  const { member } = useWorkplace();
  const offered = can(member, "payroll.receive") ? CONSULTANT_TOPICS : NOTICE_TOPICS;
  const form = useEditForm({
    initial: { topics: saved },
    async save(values, revision) {
      await chooseEmailTopics(values, revision);
      navigator.back();
    },
  });
  const { topics } = form.values;

  function switchTopic(switched: NoticeTopic, on: boolean): void {
    const chosen = NOTICE_TOPICS.filter((topic) => (topic === switched ? on : topics.includes(topic)));
    form.set("topics", chosen);
  }

  return (
    <FormScreen form={form}>
      {member.employed && <PhonePreferences />}
      <Section padded title={t("byEmail")} footnote={t("byEmailHint")}>
        {offered.map((topic) => (
          <SwitchField
            key={topic}
            label={t(topic)}
            hint={t(`${topic}Hint`)}
            value={topics.includes(topic)}
            onChange={(on) => switchTopic(topic, on)}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
