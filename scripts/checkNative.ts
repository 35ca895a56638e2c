// Builds both phone bundles and generates both native projects, without any native SDK.
import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { checkBundles } from "./native/checkBundles";
import { checkProjects } from "./native/checkProjects";

const projectDirectory = mkdtempSync(path.join(os.tmpdir(), "staka-prebuild-"));
try {
  checkProjects(projectDirectory);
} finally {
  rmSync(projectDirectory, { recursive: true, force: true });
}
checkBundles("dist");
