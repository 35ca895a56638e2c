import type { ReactElement, ReactNode } from "react";

import { RowGroup } from "@/components/RowGroup";
import { SectionLabel } from "@/components/SectionLabel";

/** A heading above a card. Each direct child is one row. */
export function SettingsSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionLabel label={props.title} />
      <RowGroup>{props.children}</RowGroup>
    </>
  );
}
