import type { ImportLayout } from "@hr/rules/imports/layout";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useNavigator } from "../navigation/use-navigator.ts";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { useCommonText } from "../text/common-text.ts";
import { Banner } from "../ui/banner.tsx";
import { Button } from "../ui/button.tsx";
import { Actions, Screen } from "../ui/layout/screen.tsx";
import { ColumnMatching } from "./column-matching.tsx";
import { ImportCounts, ImportPreview } from "./import-preview.tsx";
import { ImportProblems } from "./import-problems.tsx";
import { ImportQuestions } from "./import-questions.tsx";
import { ImportStart } from "./import-start.tsx";
import { useImportText } from "./text.ts";
import { useImport, type CheckedFile, type SendImport } from "./use-import.ts";

interface Props {
  layout: ImportLayout;
  /** A sentence or two on what the import does. */
  intro: string;
  send: SendImport;
  /** The feature's own questions about a chosen file. It calls `checkAgain` after an answer. */
  questions?: (checkAgain: () => void) => ReactNode;
  /** Offered once the file is imported. */
  nextStep?: ReactNode;
  /** Which files can be chosen, if not only tables. */
  mediaTypes?: string[];
}

/** Every import's screen: template, file, columns, questions, preview, and then all of it or nothing. */
export function ImportScreen({ layout, intro, send, questions, nextStep, mediaTypes }: Props): ReactNode {
  const t = useImportText();
  const common = useCommonText();
  const failureText = useFailureText();
  const { file, failure, busy, chooseFile, answer, apply } = useImport(send, mediaTypes);
  if (file?.report.status === "applied") return <Imported file={file}>{nextStep}</Imported>;

  const checkAgain = (): void => answer({});
  const retry = file ? { label: common("tryAgain"), onPress: checkAgain } : undefined;
  const footer = (
    <>
      {failure && <Banner tone="bad" message={failureText(failure)} action={retry} />}
      {file ? (
        <Actions>
          <Button kind="secondary" label={t("otherFile")} disabled={busy} onPress={chooseFile} />
          <Button
            label={t("import")}
            busy={busy}
            disabled={busy || failure !== null || file.report.status !== "ready"}
            onPress={apply}
          />
        </Actions>
      ) : (
        <Actions>
          <Button icon={Upload} label={t("chooseFile")} busy={busy} onPress={chooseFile} />
        </Actions>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {file ? (
        <>
          <ColumnMatching layout={layout} file={file} onAnswer={answer} />
          <ImportQuestions file={file} onAnswer={answer} />
          {questions?.(checkAgain)}
          {file.report.status === "faulty" && <ImportProblems layout={layout} report={file.report} />}
          {file.report.status === "ready" && <ImportPreview report={file.report} />}
        </>
      ) : (
        <ImportStart layout={layout} intro={intro} />
      )}
    </Screen>
  );
}

function Imported({ file, children }: { file: CheckedFile; children: ReactNode }): ReactNode {
  const t = useImportText();
  const common = useCommonText();
  const navigator = useNavigator();
  return (
    <Screen
      footer={
        <Actions>
          <Button kind={children ? "secondary" : "primary"} label={common("done")} onPress={navigator.back} />
        </Actions>
      }
    >
      <Banner tone="good" message={t("imported", { name: file.name })} />
      <ImportCounts report={file.report} />
      {children}
    </Screen>
  );
}
