import { Children, Fragment, isValidElement, type ReactElement } from "react";

import { Card, type CardProps } from "./card";
import { Divider } from "./divider";

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children, ...props }: Omit<CardProps, "hasPadding">): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card hasPadding={false} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
