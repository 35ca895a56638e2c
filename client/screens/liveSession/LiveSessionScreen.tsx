import type { ReactElement } from "react";

import { FreeSessionBody } from "./FreeSessionBody";
import { LiveSessionFrame } from "./LiveSessionFrame";

export function LiveSessionScreen(): ReactElement {
  return (
    <LiveSessionFrame>
      <FreeSessionBody />
    </LiveSessionFrame>
  );
}
