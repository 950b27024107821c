import { checkTypedName } from "@hr/rules/erasure/erasure";
import Eraser from "lucide-react-native/icons/eraser";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { FormSheet } from "../../forms/form-frames.tsx";
import { useForm } from "../../forms/use-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Banner } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Actions, Screen } from "../../ui/layout/screen.tsx";
import { Loaded } from "../../ui/loaded.tsx";
import { Text } from "../../ui/text.tsx";
import { ERASURE_CHECK, type ErasureCheck } from "./check-query.ts";
import { Blockers, WhatGoesAndStays } from "./erasure-sections.tsx";
import { useErasureText } from "./text.ts";

const ERASE_PERSON = graphql(`
  mutation ErasePerson($id: Id!, $typedName: String!) {
    erasePerson(id: $id, typedName: $typedName)
  }
`);

/** It searches all that a company has ever written. */
const ERASURE_TIMEOUT_MS = 120_000;

export default function EraseScreen({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useApiQuery(ERASURE_CHECK, { id }, { fresh: true })}>
      {({ check }) => (check.erasedAt ? <Erased alias={check.name} /> : <ErasePage id={id} check={check} />)}
    </Loaded>
  );
}

function ErasePage({ id, check }: { id: string; check: ErasureCheck }): ReactNode {
  const t = useErasureText();
  const [isConfirming, setConfirming] = useState(false);
  const isBlocked = check.blockers.length > 0;

  const footer = (
    <Actions>
      <Button kind="danger" label={t("start")} disabled={isBlocked} onPress={() => setConfirming(true)} />
    </Actions>
  );

  return (
    <Screen footer={footer}>
      <Text variant="title" role="heading">
        {check.name}
      </Text>
      {isBlocked ? <Blockers id={id} check={check} /> : <Banner tone="warning" message={t("final")} />}
      <WhatGoesAndStays hasNamesake={check.hasNamesake} />
      {isConfirming && <ConfirmSheet id={id} name={check.name} onClose={() => setConfirming(false)} />}
    </Screen>
  );
}

function ConfirmSheet({ id, name, onClose }: { id: string; name: string; onClose: () => void }): ReactNode {
  const t = useErasureText();
  const erase = useApiMutation(ERASE_PERSON, ERASURE_TIMEOUT_MS);
  const form = useForm({
    initial: { typedName: "" },
    async save({ typedName }) {
      checkTypedName(typedName, name);
      await erase({ id, typedName });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("question", { name })} action={t("erase")} destructive onClose={onClose}>
      <Text colour="muted">{t("final")}</Text>
      <form.Field name="typedName">{(field) => <field.Text kind="name" label={t("typeName", { name })} />}</form.Field>
    </FormSheet>
  );
}

function Erased({ alias }: { alias: string }): ReactNode {
  const t = useErasureText();
  const common = useCommonText();
  const navigator = useNavigator();
  return (
    <Screen>
      <EmptyState
        icon={Eraser}
        title={t("erased")}
        message={t("erasedHint", { name: alias })}
        action={{ label: common("done"), onPress: navigator.back }}
      />
    </Screen>
  );
}
