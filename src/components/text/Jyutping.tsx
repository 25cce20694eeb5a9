import type { ReactNode } from "react";

import { Text, type TextProps } from "@/src/components/ui/Text";
import { splitSyllables } from "@/src/domain/jyutping/syllable";

import { Syllables } from "./Syllables";

type Props = Omit<TextProps, "children" | "color"> & { children: string };

/** Tone colours are readable on `page` and `surface` only. */
export function Jyutping({ children, variant = "smallStrong", ...textProps }: Props): ReactNode {
  return (
    <Text variant={variant} {...textProps}>
      <Syllables syllables={splitSyllables(children)} />
    </Text>
  );
}
