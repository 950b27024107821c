import { feedsPayslips } from "@hr/rules/payroll/inputs";
import Hash from "lucide-react-native/icons/hash";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { ChoiceRow } from "../../../ui/fields/choice-row.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { choiceOf, isSameFile, useFileText, type ShownFile } from "../file-options.ts";
import type { MonthOverview } from "../use-payroll-month.ts";
import { useMonthText } from "./text.ts";

const CHOOSE_USUAL_FILE = graphql(`
  mutation ChooseUsualPayrollFile($format: PayrollFormat!, $layoutId: Id) {
    chooseUsualPayrollFile(format: $format, layoutId: $layoutId)
  }
`);

interface Props {
  title: string;
  overview: MonthOverview;
  files: ShownFile[];
  chosen: ShownFile;
  onChoose: (file: ShownFile) => void;
}

export function FilePicker({ title, overview, files, chosen, onChoose }: Props): ReactNode {
  const t = useMonthText();
  const fileText = useFileText();
  const { open } = useNavigator();
  const chooseUsualFile = useApiMutation(CHOOSE_USUAL_FILE);
  const { month, usualFile } = overview;
  const { layout } = chosen;

  return (
    <>
      <Section title={title}>
        {files.map((file) => (
          <ChoiceRow
            key={file.layout?.id ?? file.format}
            role="radio"
            {...fileText(file)}
            value={isSameFile(file, usualFile) ? t("usual") : undefined}
            checked={isSameFile(file, chosen)}
            onPress={() => onChoose(file)}
          />
        ))}
      </Section>
      <Section>
        {feedsPayslips(chosen.format) && !isSameFile(chosen, usualFile) && (
          <Row
            icon={Pin}
            title={t("makeUsual", { file: fileText(chosen).title })}
            onPress={() => chooseUsualFile(choiceOf(chosen))}
          />
        )}
        {layout && (
          <Row
            icon={Pencil}
            title={t("editLayout", { name: layout.name })}
            onPress={() => open("payrollLayout", { month, id: layout.id })}
          />
        )}
        <Row icon={Plus} title={t("addLayout")} onPress={() => open("payrollLayout", { month })} />
        <Row icon={Hash} title={t("codes")} onPress={() => open("payrollCodes", { month })} />
      </Section>
    </>
  );
}
