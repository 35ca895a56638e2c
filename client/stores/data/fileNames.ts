import { format } from "date-fns/format";

import { formatLocalStart } from "@/domain/export/csvExport";
import { toLocalDate } from "@/domain/history/calendarDay";
import type { Session } from "@/domain/session/session";
import type { Clock } from "@/services/clock/clock";
import { getToday } from "@/services/clock/today";

/** "staka-backup-2027-01-14.jsonl" */
export function getDatedFileName(clock: Clock, stem: string, extension: string): string {
  const today = getToday(clock);
  return `staka-${stem}-${format(toLocalDate(today), "yyyy-MM-dd")}.${extension}`;
}

/** "staka-2027-01-14-071230.fit" */
export function getSessionFileName(session: Session, extension: string): string {
  const start = formatLocalStart(session).replace(" ", "-").replace(/:/g, "");
  return `staka-${start}.${extension}`;
}
