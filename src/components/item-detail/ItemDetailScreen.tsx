import type { ReactNode } from "react";

import type { RootScreenProps } from "@/src/components/navigation/routes";

import { ItemDetail } from "./ItemDetail";

export function ItemDetailScreen({ route, navigation }: RootScreenProps<"ItemDetail">): ReactNode {
  return (
    <ItemDetail
      {...route.params}
      navigationButton="back"
      onOpenItem={(itemId) => navigation.setParams({ itemId, segmentIndex: undefined })}
    />
  );
}
