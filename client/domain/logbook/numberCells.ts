export type DecimalSeparator = "." | ",";

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ".": /^(\d+|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i,
  ",": /^(\d+|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
};
const DECIMAL_SEPARATORS: DecimalSeparator[] = [".", ","];

/** Two separators are possible only in a form such as "1.254", and none in other text. */
function listPossibleSeparators(text: string): DecimalSeparator[] {
  return DECIMAL_SEPARATORS.filter((separator) => NUMBER_PATTERNS[separator].test(text));
}

/** The separator of the first cell that allows only one, or null if no cell has a fraction. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  for (const cell of cells) {
    const [separator, otherSeparator] = listPossibleSeparators(cell.normalize("NFKC"));
    if (separator && !otherSeparator) return separator;
  }
  return null;
}

/**
 * Null unless `cell` is a non-negative number. `fileSeparator` settles a form such as "1.254".
 * Without one, that is a thousands separator, since the Logbook writes at most one decimal.
 */
export function parseNumberCell(
  cell: string,
  fileSeparator: DecimalSeparator | null,
): number | null {
  const text = cell.normalize("NFKC");
  const [firstSeparator, secondSeparator] = listPossibleSeparators(text);
  if (!firstSeparator) return null;
  const absentSeparator = text.includes(".") ? "," : ".";
  const separator = secondSeparator ? (fileSeparator ?? absentSeparator) : firstSeparator;
  const ungrouped = text.replace(separator === "." ? /[, '’]/g : /[. '’]/g, "");
  const value = Number(ungrouped.replace(",", "."));
  return Number.isFinite(value) ? value : null;
}
