import type { ReactElement } from "react";

import { ValueWithUnit, type ValueWithUnitProps } from "@/components/ValueWithUnit";
import { MISSING_VALUE } from "@/format/numbers";
import { useLiveValue, type LiveSelector } from "@/hooks/useLiveValue";

interface LiveNumberProps extends Omit<ValueWithUnitProps, "value"> {
  selectText: LiveSelector;
}

/** A `ValueWithUnit` that subscribes to its own value. */
export function LiveNumber({ selectText, ...valueProps }: LiveNumberProps): ReactElement {
  return <ValueWithUnit value={useLiveValue(selectText) ?? MISSING_VALUE} {...valueProps} />;
}
