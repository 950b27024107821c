import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { capitalised } from "../../text/capitalised.ts";
import { Text } from "../text.tsx";
import { radius, space, themedStyles } from "../theme.ts";

interface Props {
  title?: string;
  /** Beside the title: a total or a small action. */
  aside?: ReactNode;
  footnote?: string;
  /** For free content. Without it the children are rows, with a rule between each two. */
  padded?: boolean;
  children: ReactNode;
}

export function Section({ title, aside, footnote, padded, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.heading}>
          <Text variant="label" colour="muted" role="heading">
            {capitalised(title)}
          </Text>
          {aside}
        </View>
      ) : null}
      <View style={[styles.group, padded && styles.padded]}>
        {padded
          ? children
          : Children.map(Children.toArray(children), (row, index) => (
              <View style={index > 0 && styles.ruled}>{row}</View>
            ))}
      </View>
      {footnote ? (
        <View style={styles.heading}>
          <Text variant="small" colour="muted">
            {footnote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  section: { gap: space.s },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.s,
    paddingHorizontal: space.xs,
  },
  group: {
    backgroundColor: colours.surface,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colours.line,
    overflow: "hidden",
  },
  padded: { padding: space.l, gap: space.m },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
}));
