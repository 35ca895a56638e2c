import { Children, Fragment, isValidElement, type ComponentProps, type ReactElement } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card with a divider between each two of its direct children. */
export function RowGroup({ children, ...cardProps }: ComponentProps<typeof Card>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider variant="inset" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
