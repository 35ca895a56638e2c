import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";
import { formatInteger } from "@/format/numbers";

interface PreviewListProps<Item> {
  label: string;
  items: readonly Item[];
  maxRowCount: number;
  getRow(item: Item): ListRowProps;
}

/** The first rows of a list that can have thousands, and a count of the rest. */
export function PreviewList<Item>(props: PreviewListProps<Item>): ReactElement | null {
  const { label, items, maxRowCount, getRow } = props;
  const { t } = useTranslation("data");
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>
        {items.slice(0, maxRowCount).map((item, index) => (
          <ListRow key={index} {...getRow(item)} />
        ))}
      </RowGroup>
      {items.length > maxRowCount && (
        <AppText variant="small" color="textMuted" align="center">
          {t("transfer.more", { formattedCount: formatInteger(items.length - maxRowCount) })}
        </AppText>
      )}
    </>
  );
}
