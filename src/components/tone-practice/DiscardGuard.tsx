import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";

/** Intercepts the header button, Android Back and the iOS swipe while `isEnabled`. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  return (
    <ConfirmDialog
      title="Leave this session?"
      message="Your answers won’t be saved."
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
