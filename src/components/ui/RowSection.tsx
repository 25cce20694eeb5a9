import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "./Divider";
import { SectionTitle } from "./SectionTitle";

type Props = { title: string; children: ReactNode };

/** Separates `children` with dividers, and renders nothing when there are none. */
export function RowSection({ title, children }: Props): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
