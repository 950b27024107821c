import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useFailureText } from "../../refusals/use-failure-text.ts";
import { useSession, useWaitingLink } from "../../session/session-context.ts";
import type { Membership } from "../../session/viewer.ts";
import { useCommonText } from "../../text/common-text.ts";
import { Button } from "../../ui/button.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { Spinner } from "../../ui/loaded.tsx";
import { themedStyles } from "../../ui/theme.ts";
import { useAccountsText } from "./text.ts";

/** On the way to a link that is for another of the account's organisations. */
export function EnteringOrganisation({ memberId, organisationName }: Membership): ReactNode {
  const t = useAccountsText();
  const common = useCommonText();
  const failureText = useFailureText();
  const styles = useStyles();
  const session = useSession();
  const waitingLink = useWaitingLink();
  const [failure, setFailure] = useState<unknown>(null);
  useEffect(() => void session.enterOrganisation(memberId).catch(setFailure), [session, memberId]);

  return (
    <View style={styles.page}>
      {failure === null ? (
        <Spinner />
      ) : (
        <>
          <EmptyState
            icon={CircleAlert}
            title={t("notEntered", { name: organisationName })}
            message={failureText(failure)}
            action={{ label: common("tryAgain"), onPress: () => session.enterOrganisation(memberId) }}
          />
          <Button kind="plain" label={common("cancel")} onPress={waitingLink.clear} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colours.ground },
}));
