import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { RowGroup } from "./RowGroup";

interface CollapsibleRowGroupProps {
  rows: ReactElement[];
  expandLabel: string;
  /** Always visible, above and below `rows`. */
  header?: ReactElement;
  footer?: ReactElement;
}

const COLLAPSED_ROW_COUNT = 10;

/** A `RowGroup` that shows the first of its `rows`, and the others on request. */
export function CollapsibleRowGroup(props: CollapsibleRowGroupProps): ReactElement {
  const { rows, expandLabel, header, footer } = props;
  const { t } = useTranslation("summary");
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the height of a row, so it never hides just one.
  const isCollapsible = rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <RowGroup>
      {header}
      {isCollapsible && !isExpanded ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsible && (
        <Button
          label={isExpanded ? t("splits.showFewer") : expandLabel}
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {footer}
    </RowGroup>
  );
}
