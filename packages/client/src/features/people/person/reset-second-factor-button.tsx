import { RESET_CODE_HOURS } from "@hr/rules/accounts/inputs";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { defineText } from "../../../text/define-text.ts";
import { Button } from "../../../ui/button.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text } from "../../../ui/text.tsx";
import type { Person } from "./person-query.ts";

const HAS_SECOND_FACTOR = graphql(`
  query HasSecondFactor($memberId: Id!) {
    hasSecondFactor(memberId: $memberId)
  }
`);

const MAKE_RESET_CODE = graphql(`
  mutation MakeResetCode($memberId: Id!) {
    makeResetCode(memberId: $memberId)
  }
`);

const useText = defineText("resetSecondFactor", {
  reset: { en: "Reset second factor", it: "Azzera il secondo fattore" },
  checkFirst: {
    en: "This is for someone who has lost both their phone and their recovery codes. Check in person or by voice that it is really {{name}} who asks.",
    it: "Serve a chi ha perso sia il telefono sia i codici di recupero. Verifica di persona o a voce che a chiederlo sia davvero {{name}}.",
  },
  make: { en: "Make a reset code", it: "Crea un codice di azzeramento" },
  handOver: {
    en: "Give this to {{name}} in person or by voice, never by e-mail. It works once as a recovery code, for {{hours}} hours.",
    it: "Comunicalo a {{name}} di persona o a voce, mai per e-mail. Vale una sola volta come codice di recupero, per {{hours}} ore.",
  },
});

export function ResetSecondFactorButton({ person }: { person: Person }): ReactNode {
  const t = useText();
  const { data } = useApiQuery(HAS_SECOND_FACTOR, { memberId: person.id });
  const [isOpen, setIsOpen] = useState(false);
  if (!data?.hasSecondFactor) return null;
  return (
    <>
      <Button kind="secondary" label={t("reset")} onPress={() => setIsOpen(true)} />
      {isOpen && <ResetSheet person={person} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ResetSheet({ person: { id, name }, onClose }: { person: Person; onClose: () => void }): ReactNode {
  const t = useText();
  const makeResetCode = useApiMutation(MAKE_RESET_CODE);
  const [code, setCode] = useState<string | null>(null);

  async function make(): Promise<void> {
    setCode((await makeResetCode({ memberId: id })).makeResetCode);
  }

  return (
    <Sheet title={t("reset")} onClose={onClose} footer={code === null && <Button label={t("make")} onPress={make} />}>
      {code !== null && (
        <Text variant="title" align="center" selectable>
          {code}
        </Text>
      )}
      <Text colour="muted">{t(code === null ? "checkFirst" : "handOver", { name, hours: RESET_CODE_HOURS })}</Text>
    </Sheet>
  );
}
