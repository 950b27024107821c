import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Image, View } from "react-native";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { operationName } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { space, themedStyles } from "../../../ui/theme.ts";

const LOGO = graphql(`
  query Logo {
    logo {
      dataUri
      width
      height
    }
  }
`);

interface Props {
  id: string;
  maxWidth: number;
  maxHeight: number;
}

/** It stands on white, as on a PDF, since most logos cannot be read on a dark ground. */
export default function LogoPicture({ id, maxWidth, maxHeight }: Props): ReactNode {
  const styles = useStyles();
  const api = useApi();
  const { organisation } = useWorkplace();
  // Another picture has another id, so no write needs to load this one again.
  const { data } = useQuery({
    queryKey: [operationName(LOGO), id],
    queryFn: () => api.request(LOGO, {}),
    staleTime: "static",
  });
  if (!data?.logo) return null;

  const { dataUri, width, height } = data.logo;
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return (
    <View style={styles.paper}>
      <Image
        aria-label={organisation.name}
        source={{ uri: dataUri }}
        style={{ width: width * scale, height: height * scale }}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: { padding: space.xs, borderRadius: 6, backgroundColor: colours.paper },
}));
