import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { formatFileProblem } from "@/format/files";
import type { RefusedFile } from "@/stores/data/transfer";

export function RefusedFileBanners({ files }: { files: RefusedFile[] }): ReactElement[] {
  return files.map(({ name, problem }, index) => (
    <Banner key={index} tone="error" title={name} message={formatFileProblem(problem)} />
  ));
}
