import type { ReactNode } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import type { ItemSummary } from "@/src/domain/content/types";
import type { FavoriteChange } from "@/src/hooks/records/useFavorites";
import { useSettings } from "@/src/hooks/useSettings";

type Props = { item: ItemSummary; isFavorite?: boolean; onChange(change: FavoriteChange): void };

export function StarButton({ item, isFavorite = false, onChange }: Props): ReactNode {
  const title = useSettings().showsEnglish ? item.english : item.title;
  return (
    <IconButton
      role="checkbox"
      label={`Favourite: ${title}`}
      aria-checked={isFavorite}
      icon="star"
      size={19}
      color={isFavorite ? "star" : "textMuted"}
      isOutline={!isFavorite}
      onPress={() => onChange({ itemId: item.id, isFavorite: !isFavorite })}
    />
  );
}
