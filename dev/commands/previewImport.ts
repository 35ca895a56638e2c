import { readFileSync, statSync } from "node:fs";

import { assertSizeLimit, FileError, MAX_LOGBOOK_BYTES } from "@/domain/files/fileError";
import { sumSessions } from "@/domain/history/totals";
import { planImport } from "@/domain/logbook/importPlan";
import { parseLogbookFile } from "@/domain/logbook/logbookFile";
import { sumBy } from "@/domain/session/arithmetic";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { formatFileProblem, formatRowProblem } from "@/format/files";

import { runCommand } from "../../server/runCommand";

const USAGE = "Usage: npm run -s import:preview -- FILE";

/** Throws the message that the app shows for a refused file. */
function readLogbook(filePath: string): ReturnType<typeof parseLogbookFile> {
  try {
    assertSizeLimit(statSync(filePath).size, MAX_LOGBOOK_BYTES);
    return parseLogbookFile(readFileSync(filePath));
  } catch (error) {
    throw error instanceof FileError ? new Error(formatFileProblem(error.problem)) : error;
  }
}

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) throw new Error(USAGE);

  const file = { ...readLogbook(filePath), name: filePath };
  const plan = planImport([file], [], { utcOffsetMinutes: 0, weightKg: DEFAULT_SETTINGS.weightKg });
  const { sessionCount, distanceM } = sumSessions(plan.sessions);
  console.log(
    JSON.stringify({
      sessionCount,
      distanceM,
      skippedRowCount: sumBy(Object.values(plan.skippedCounts), (count) => count),
      skippedCounts: plan.skippedCounts,
      unreadableRows: plan.unreadableRows.map(({ line, problem }) => ({
        line,
        message: formatRowProblem(problem),
      })),
    }),
  );
});
