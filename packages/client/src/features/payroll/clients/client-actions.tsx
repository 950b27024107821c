import { feedsPayslips } from "@hr/rules/payroll/inputs";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { ExportButton } from "../../../ui/export-button.tsx";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { choiceOf, isSameFile, useFiles, useFileText } from "../file-options.ts";
import { useClientsText } from "./text.ts";
import type { Client } from "./use-clients.ts";

const EXPORT_CLIENTS = graphql(`
  mutation ExportClients($memberIds: [Id!]!) {
    exportClients(memberIds: $memberIds)
  }
`);

const CHOOSE_FILE = graphql(`
  mutation ChooseFileOfClients($memberIds: [Id!]!, $format: PayrollFormat!, $layoutId: Id) {
    chooseFileOfClients(memberIds: $memberIds, format: $format, layoutId: $layoutId)
  }
`);

function idsOf(clients: Client[]): string[] {
  return clients.map(({ memberId }) => memberId);
}

export function ClientActions({ shown, toDownload }: { shown: Client[]; toDownload: Client[] }): ReactNode {
  const t = useClientsText();
  const exportClients = useApiMutation(EXPORT_CLIENTS);
  const [isChoosing, setIsChoosing] = useState(false);
  const [first] = shown;
  const count = toDownload.length;

  return (
    <>
      <Actions>
        <Button kind="secondary" label={t("chooseFile")} disabled={!first} onPress={() => setIsChoosing(true)} />
        <ExportButton
          label={count > 0 ? t("download", { count }) : t("nothingReady")}
          disabled={count === 0}
          start={async () => (await exportClients({ memberIds: idsOf(toDownload) })).exportClients}
        />
      </Actions>
      {isChoosing && first && <FileSheet first={first} clients={shown} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

function FileSheet({ first, clients, onClose }: { first: Client; clients: Client[]; onClose: () => void }): ReactNode {
  const t = useClientsText();
  const fileText = useFileText();
  const files = useFiles().filter(({ format }) => feedsPayslips(format));
  const chooseFile = useApiMutation(CHOOSE_FILE);
  const form = useForm({
    initial: { file: first.usualFile },
    async save({ file }) {
      await chooseFile({ memberIds: idsOf(clients), ...choiceOf(file) });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t("fileOf", { count: clients.length, name: first.name })} onClose={onClose}>
      {clients.some(({ usualFile }) => !isSameFile(usualFile, first.usualFile)) && (
        <Banner tone="warning" message={t("filesDiffer")} />
      )}
      <Section>
        {files.map((file) => (
          <ChoiceRow
            key={file.layout?.id ?? file.format}
            role="radio"
            {...fileText(file)}
            checked={isSameFile(file, form.values.file)}
            onPress={() => form.set("file", file)}
          />
        ))}
      </Section>
    </FormSheet>
  );
}
