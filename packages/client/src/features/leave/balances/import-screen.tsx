import { OPENING_BALANCES_LAYOUT } from "@hr/rules/leave/import-layout";
import type { BalanceAnswers } from "@hr/rules/leave/inputs";
import { useRef, useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { ImportScreen } from "../../../imports/import-screen.tsx";
import { IMPORT_REPORT, type ImportReport } from "../../../imports/report.ts";
import { useImportMutation } from "../../../imports/use-import-mutation.ts";
import type { SendImport } from "../../../imports/use-import.ts";
import { BalanceQuestions } from "./balance-questions.tsx";
import { useBalancesText } from "./text.ts";

const IMPORT_BALANCES = graphql(
  `
    mutation ImportOpeningBalances($input: ImportInput!, $answers: BalanceAnswersInput! = {}) {
      report: importOpeningBalances(input: $input, answers: $answers) {
        ...ImportReport
      }
    }
  `,
  [IMPORT_REPORT],
);

export default function ImportOpeningBalancesScreen(): ReactNode {
  const t = useBalancesText();
  const importBalances = useImportMutation(IMPORT_BALANCES);
  const [questions, setQuestions] = useState<ImportReport["questions"]>([]);
  const [answers, setAnswers] = useState<BalanceAnswers>({});
  // The file is checked again before the screen has been drawn with a new answer.
  const latest = useRef({ uploadId: "", answers });

  function keep(next: BalanceAnswers): void {
    latest.current.answers = next;
    setAnswers(next);
  }

  const send: SendImport = async ({ input }) => {
    if (input.uploadId !== latest.current.uploadId) keep({});
    latest.current.uploadId = input.uploadId;
    const { report } = await importBalances({ input, answers: latest.current.answers });
    setQuestions(report.questions);
    return { report };
  };

  return (
    <ImportScreen
      layout={OPENING_BALANCES_LAYOUT}
      intro={t("importIntro")}
      send={send}
      questions={(checkAgain) => (
        <BalanceQuestions
          questions={questions}
          answers={answers}
          onAnswer={(answer) => {
            keep({ ...answers, ...answer });
            checkAgain();
          }}
        />
      )}
    />
  );
}
