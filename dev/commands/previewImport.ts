import { readFileSync, statSync } from "node:fs";

import { assertSizeLimit, FileError, MAX_LOGBOOK_BYTES } from "@/domain/files/fileError";
import { sumSessions } from "@/domain/history/totals";
import { countSkippedRows, planImport } from "@/domain/logbook/importPlan";
import { parseLogbookFile } from "@/domain/logbook/logbookFile";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { formatFileProblem, formatRowProblem } from "@/format/files";

const USAGE = "Usage: npm run -s import:preview -- FILE";

function runCommand(): void {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) throw new Error(USAGE);

  assertSizeLimit(statSync(filePath).size, MAX_LOGBOOK_BYTES);
  const file = { ...parseLogbookFile(readFileSync(filePath)), name: filePath };
  const plan = planImport([file], [], { utcOffsetMinutes: 0, weightKg: DEFAULT_SETTINGS.weightKg });
  const { sessionCount, distanceM } = sumSessions(plan.sessions);
  console.log(
    JSON.stringify({
      sessionCount,
      distanceM,
      skippedRowCount: countSkippedRows(plan),
      skippedCounts: plan.skippedCounts,
      unreadableRows: plan.unreadableRows.map(({ line, problem }) => ({
        line,
        message: formatRowProblem(problem),
      })),
    }),
  );
}

try {
  runCommand();
} catch (error) {
  if (error instanceof FileError) console.error(formatFileProblem(error.problem));
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
