import type { ReactNode } from "react";

import { Icon } from "@/src/components/ui/Icon";

export function ResultIcon({ isCorrect }: { isCorrect: boolean }): ReactNode {
  return isCorrect ? (
    <Icon name="check-circle" size={20} color="success" />
  ) : (
    <Icon name="times-circle" size={20} color="danger" />
  );
}
