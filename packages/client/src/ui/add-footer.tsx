import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "./button.tsx";
import { Actions } from "./layout/screen.tsx";

interface Props extends Pick<ButtonProps, "label" | "onPress"> {
  /** More buttons, before the main one. */
  children?: ReactNode;
}

/** The footer of a list that can be added to. */
export function AddFooter({ children, ...button }: Props): ReactNode {
  return (
    <Actions>
      {children}
      <Button icon={Plus} {...button} />
    </Actions>
  );
}
