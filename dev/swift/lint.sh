#!/usr/bin/env bash
# Parses and lints every Swift file, including those that only Apple's SDK can compile.
set -euo pipefail
cd "$(dirname "$0")/../.."

list_swift_files() { git ls-files -z --cached --others --exclude-standard '*.swift'; }

list_swift_files | xargs -0 swiftc -parse
list_swift_files | xargs -0 swift format lint --strict --parallel

# The watch target builds in Swift 5 mode, which infers actor isolation differently from the package.
list_swift_files | grep -z '^targets/watch/Core/' | xargs -0 swiftc -typecheck -swift-version 5 -wmo
