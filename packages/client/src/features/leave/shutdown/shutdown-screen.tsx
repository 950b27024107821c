import { mayShutDown } from "@hr/rules/leave/shutdown";
import type { ResultOf } from "gql.tada";
import { useState, type ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Avatar } from "../../../ui/avatar.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Row } from "../../../ui/row.tsx";
import { useCategories } from "../categories/use-categories.ts";
import { useLeaveText } from "../text.ts";
import { IncludeSheet } from "./include-sheet.tsx";
import { useShutdownText } from "./text.ts";

const SHUTDOWN = graphql(`
  query Shutdown($id: Id!) {
    shutdown(id: $id) {
      id
      siteId
      siteName
      categoryId
      start
      end
      note
      cancelled
      covered
      leftOut {
        id
        name
      }
    }
  }
`);

const CANCEL_SHUTDOWN = graphql(`
  mutation CancelShutdown($id: Id!) {
    cancelShutdown(id: $id)
  }
`);

export default function ShutdownScreen({ id }: { id: string }): ReactNode {
  const t = useShutdownText();
  const confirm = useConfirm();
  const { member } = useWorkplace();
  const cancelShutdown = useApiMutation(CANCEL_SHUTDOWN, COMPANY_WIDE_TIMEOUT_MS);
  const query = useApiQuery(SHUTDOWN, { id });
  const shutdown = query.data?.shutdown;
  const mayCancel = shutdown && !shutdown.cancelled && mayShutDown(member, shutdown.siteId);

  async function cancel(): Promise<void> {
    const question = { title: t("cancelTitle"), message: t("cancelMessage"), action: t("cancelAction") };
    if (await confirm({ ...question, decline: t("keep"), destructive: true })) await cancelShutdown({ id });
  }

  const actions = (
    <Actions>
      <Button kind="danger" label={t("cancel")} onPress={cancel} />
    </Actions>
  );

  return (
    <Screen footer={mayCancel && actions}>
      <Loaded query={query}>{(loaded) => <ShutdownFacts {...loaded} />}</Loaded>
    </Screen>
  );
}

function ShutdownFacts({ shutdown }: ResultOf<typeof SHUTDOWN>): ReactNode {
  const t = useShutdownText();
  const words = useLeaveText();
  const format = useFormat();
  const categories = useCategories().data?.categories ?? [];
  const [included, setIncluded] = useState<Choice | null>(null);
  const { siteName, categoryId, note, cancelled, covered, leftOut } = shutdown;
  const category = categories.find(({ id }) => id === categoryId);

  return (
    <>
      {cancelled && <Banner tone="muted" message={t("cancelled")} />}
      <Section>
        <Row
          title={format.period(shutdown)}
          subtitle={siteName ?? t("allSites")}
          value={t("people", { count: covered })}
        />
        {category && <Row title={words("category")} subtitle={category.name} />}
        {note !== "" && <Row title={words("note")} subtitle={note} />}
      </Section>
      {!cancelled && leftOut.length > 0 && (
        <Section title={t("leftOut")} footnote={t("leftOutHint")}>
          {leftOut.map((person) => (
            <Row
              key={person.id}
              leading={<Avatar name={person.name} />}
              title={person.name}
              onPress={() => setIncluded(person)}
            />
          ))}
        </Section>
      )}
      {included && (
        <IncludeSheet shutdown={shutdown} person={included} categories={categories} onClose={() => setIncluded(null)} />
      )}
    </>
  );
}
