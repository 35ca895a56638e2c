#!/usr/bin/env bash
# Tests the Kotlin core against the vectors. Kotlin that imports Android's libraries cannot be
# compiled without the Android SDK, so every Kotlin file of the repository is parsed and linted.
set -euo pipefail
cd "$(dirname "$0")/../.."

for program in kotlinc ktlint java; do
  if ! command -v "$program" >/dev/null; then
    echo "test:wearos needs $program on PATH." >&2
    exit 1
  fi
done

# The default is where Debian's libgoogle-gson-java and junit4 install them.
jar_directory=${JAR_DIRECTORY:-/usr/share/java}
classpath=""
for jar_name in gson.jar junit4.jar hamcrest-core.jar; do
  if [ ! -f "$jar_directory/$jar_name" ]; then
    echo "test:wearos needs $jar_name in JAR_DIRECTORY ($jar_directory)." >&2
    exit 1
  fi
  classpath+="$jar_directory/$jar_name:"
done

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc watch/wearos/core/src -Werror -classpath "${classpath%:}" -include-runtime -d "$output_directory/core.jar"
java -classpath "$classpath$output_directory/core.jar" -DvectorDirectory=watch/vectors \
  org.junit.runner.JUnitCore app.staka.watch.core.VectorTest
git ls-files -z --cached --others --exclude-standard '*.kt' '*.kts' | xargs -0 ktlint --relative
