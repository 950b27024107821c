import { parseInput } from "@hr/rules/input/parse-input";
import { kioskInput, PAIRING_MINUTES } from "@hr/rules/terminals/kiosk/inputs";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiMutation } from "../../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../../forms/form-frames.tsx";
import { useForm } from "../../../../forms/use-form.ts";
import { useCommonText } from "../../../../text/common-text.ts";
import { Button } from "../../../../ui/button.tsx";
import type { Option } from "../../../../ui/fields/option-sheet.tsx";
import { MainFigure } from "../../../../ui/main-figure.tsx";
import { Sheet } from "../../../../ui/overlays/sheet.tsx";
import { Text } from "../../../../ui/text.tsx";
import { useKiosksText } from "./text.ts";

const ADD_KIOSK = graphql(`
  mutation AddKiosk($name: String!, $siteId: Id!) {
    addKiosk(name: $name, siteId: $siteId) {
      code
    }
  }
`);

export function AddKioskSheet({ sites, onClose }: { sites: Option<string>[]; onClose: () => void }): ReactNode {
  const t = useKiosksText();
  const common = useCommonText();
  const addKiosk = useApiMutation(ADD_KIOSK);
  const [code, setCode] = useState<string | null>(null);
  const form = useForm({
    initial: { name: "", siteId: sites.length === 1 ? (sites[0]?.value ?? "") : "" },
    save: async (values) => setCode((await addKiosk(parseInput(kioskInput, values))).addKiosk.code),
  });

  if (code !== null) {
    return (
      <Sheet title={form.values.name} onClose={onClose} footer={<Button label={common("done")} onPress={onClose} />}>
        <MainFigure label={t("code")} value={`${code.slice(0, 4)}-${code.slice(4)}`} />
        <Text colour="muted">{t("codeHint", { minutes: PAIRING_MINUTES })}</Text>
      </Sheet>
    );
  }
  return (
    <FormSheet form={form} title={t("add")} action={t("getCode")} onClose={onClose}>
      <form.Field name="name">
        {(field) => <field.Text label={t("name")} placeholder={t("nameExample")} onSubmit={form.submit} />}
      </form.Field>
      <form.Field name="siteId">{(field) => <field.Select label={t("site")} options={sites} />}</form.Field>
    </FormSheet>
  );
}
