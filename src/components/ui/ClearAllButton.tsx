import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "./ConfirmDialog";
import { TextButton } from "./TextButton";

/** The `actionsWidth` of a header that holds the button. */
export const CLEAR_ALL_BUTTON_WIDTH = 88;

type Props = { dialogTitle: string; dialogMessage: string; onConfirm(): void };

/** A header action that asks before it empties a list. */
export function ClearAllButton({ dialogTitle, dialogMessage, onConfirm }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label="Clear all" hasLimitedScale onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={dialogTitle}
          message={dialogMessage}
          confirmLabel="Clear"
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
