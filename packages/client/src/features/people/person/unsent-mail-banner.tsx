import { parseInput } from "@hr/rules/input/parse-input";
import { resendInput } from "@hr/rules/people/inputs";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Banner } from "../../../ui/banner.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { usePeopleText } from "../text.ts";
import type { Person } from "./person-query.ts";

const RESEND_MAIL = graphql(`
  mutation ResendMail($id: Id!, $email: String!) {
    resendMail(id: $id, email: $email)
  }
`);

export function UnsentMailBanner({ person, mayChange }: { person: Person; mayChange: boolean }): ReactNode {
  const t = usePeopleText();
  const [isFixing, setIsFixing] = useState(false);
  const { mailStatus } = person;
  const email = person.pendingEmail ?? person.email;
  const fix = mayChange ? { label: t("checkAddress"), onPress: () => setIsFixing(true) } : undefined;

  return (
    <>
      {mailStatus === "delayed" && <Banner tone="warning" message={t("invitationDelayed")} />}
      {mailStatus === "undelivered" && <Banner tone="bad" message={t("invitationUndelivered")} />}
      {mailStatus === "refused" && <Banner tone="bad" message={t("addressRefused", { email })} action={fix} />}
      {isFixing && <ResendSheet person={person} email={email} onClose={() => setIsFixing(false)} />}
    </>
  );
}

function ResendSheet({ person, email, onClose }: { person: Person; email: string; onClose: () => void }): ReactNode {
  const t = usePeopleText();
  const resendMail = useApiMutation(RESEND_MAIL);
  const form = useForm({
    initial: { email },
    async save(values) {
      const input = parseInput(resendInput, { id: person.id, ...values });
      await resendMail(input);
      showToast(t("sendingTo", { email: input.email }));
      onClose();
    },
  });
  const hint = person.status === "joined" ? t("newEmailHint") : undefined;

  return (
    <FormSheet form={form} title={t("checkAddress")} action={t("sendAgain")} onClose={onClose}>
      <Text colour="muted">{t("checkAddressMessage")}</Text>
      <form.Field name="email">{(field) => <field.Text kind="email" label={t("email")} hint={hint} />}</form.Field>
    </FormSheet>
  );
}
