import type { ChartLayer } from "@/components/charts/chartModel";
import type { Session } from "@/domain/session/session";

/** A session with the letter, colour and dash pattern that stand for it throughout Compare. */
export interface ComparedSession extends Pick<ChartLayer, "color" | "dashPattern"> {
  session: Session;
  letter: string;
}

const LINE_STYLES: Omit<ComparedSession, "session">[] = [
  { letter: "A", color: "accentText" },
  { letter: "B", color: "strokeRate", dashPattern: [7, 5] },
  { letter: "C", color: "success", dashPattern: [0.5, 4] },
  { letter: "D", color: "power", dashPattern: [9, 4, 0.5, 4] },
  { letter: "E", color: "personalBest", dashPattern: [3, 4] },
  { letter: "F", color: "textPrimary", dashPattern: [16, 6] },
];

/** `sessions` is newest first. Any after the sixth are left out. */
export function assignLineStyles(sessions: readonly Session[]): ComparedSession[] {
  return LINE_STYLES.flatMap((style, index) => {
    const session = sessions[index];
    return session ? { ...style, session } : [];
  });
}
