import FileClock from "lucide-react-native/icons/file-clock";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useImportText } from "../../../imports/text.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { EmptyState } from "../../../ui/empty-state.tsx";
import { MomentField } from "../../../ui/fields/moment-field.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Text } from "../../../ui/text.tsx";
import { FilePreview } from "./file-preview.tsx";
import { LayoutChoice } from "./layout/layout-choice.tsx";
import { usePunchFilesText } from "./text.ts";
import { usePunchFile, type PreviewedFile } from "./use-punch-file.ts";

const IMPORT_FILE = graphql(`
  mutation ImportPunchFile($uploadId: Id!, $fileName: String!, $layoutId: String!, $from: Date) {
    importPunchFile(uploadId: $uploadId, fileName: $fileName, layoutId: $layoutId, from: $from)
  }
`);

export default function ImportPunchesScreen(): ReactNode {
  const t = usePunchFilesText();
  const words = useImportText();
  const common = useCommonText();
  const failureText = useFailureText();
  const { file, failure, busy, chooseFile, change } = usePunchFile();
  const retry = file ? { label: common("tryAgain"), onPress: () => change({}) } : undefined;

  const footer = (
    <>
      {failure && <Banner tone="bad" message={failureText(failure)} action={retry} />}
      {file ? (
        <Actions>
          <Button kind="secondary" label={words("otherFile")} disabled={busy} onPress={chooseFile} />
          <ImportButton file={file} busy={busy} disabled={busy || failure !== null} />
        </Actions>
      ) : (
        <Actions>
          <Button icon={Upload} label={words("chooseFile")} busy={busy} onPress={chooseFile} />
        </Actions>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {file ? (
        <Section padded>
          <Text variant="strong" role="heading">
            {file.fileName}
          </Text>
          <LayoutChoice file={file} onChange={(layoutId) => change({ layoutId })} />
          <MomentField
            optional
            mode="date"
            label={t("from")}
            hint={t("fromHint")}
            value={file.from ?? ""}
            onChange={(from) => change({ from: from || null })}
          />
        </Section>
      ) : (
        <EmptyState icon={FileClock} title={t("startTitle")} message={t("startHint")} />
      )}
      {file?.preview.layoutId === null && !busy && (
        <Banner tone="warning" message={t(file.layoutId ? "layoutDoesNotFit" : "noLayoutFits")} />
      )}
      {file && file.preview.layoutId !== null && <FilePreview preview={file.preview} />}
    </Screen>
  );
}

function ImportButton({ file, busy, disabled }: { file: PreviewedFile; busy: boolean; disabled: boolean }): ReactNode {
  const t = usePunchFilesText();
  const words = useImportText();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const importFile = useApiMutation(IMPORT_FILE);
  const { uploadId, fileName, from } = file;
  const { layoutId, newCount, unreadableCount: count } = file.preview;

  async function start(): Promise<void> {
    const question = { title: t("unreadable", { count }), message: t("withoutUnreadable"), action: t("importTheRest") };
    if (layoutId === null || (count > 0 && !(await confirm(question)))) return;
    await importFile({ uploadId, fileName, layoutId, from });
    navigator.back();
  }

  return <Button label={words("import")} busy={busy} disabled={disabled || newCount === 0} onPress={start} />;
}
