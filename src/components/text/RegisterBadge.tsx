import upperFirst from "lodash/upperFirst";
import type { ReactNode } from "react";

import { Badge } from "@/src/components/ui/Badge";
import type { Register } from "@/src/domain/content/types";

export function RegisterBadge({ register }: { register: Register }): ReactNode {
  return <Badge text={upperFirst(register)} color={register === "rude" ? "danger" : "primary"} />;
}
