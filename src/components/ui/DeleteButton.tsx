import type { ReactNode } from "react";

import { IconButton } from "./IconButton";

/** The action of a list row. Its `onPress` should offer Undo. */
export function DeleteButton(props: { label: string; onPress(): void }): ReactNode {
  return <IconButton icon="trash-alt" size={17} color="textMuted" isOutline {...props} />;
}
