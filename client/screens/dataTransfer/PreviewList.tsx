import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { formatInteger } from "@/format/numbers";

interface PreviewListProps<Item> {
  label: string;
  items: readonly Item[];
  initialRowCount: number;
  getRow(item: Item): ListRowProps;
}

const ROWS_PER_PAGE = 50;

/** The first rows of a list that can have thousands, and a button for more. */
export function PreviewList<Item>(props: PreviewListProps<Item>): ReactElement | null {
  const { label, items, initialRowCount, getRow } = props;
  const { t } = useTranslation("data");
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>
        {items.slice(0, rowCount).map((item, index) => (
          <ListRow key={index} {...getRow(item)} />
        ))}
      </RowGroup>
      {items.length > rowCount && (
        <Button
          label={t("transfer.more", { formattedCount: formatInteger(items.length - rowCount) })}
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}
