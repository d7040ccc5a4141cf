// Exports the iOS and Android Hermes bundles and checks their size and contents.
const fs = require('node:fs');
const path = require('node:path');
const {PROJECT_DIRECTORY, runExpo} = require('./runExpo');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'export');
const PLATFORMS = ['ios', 'android'];
const SIZE_LIMIT_BYTES = 7_000_000;
const SOCKET_PACKAGES = ['react-native-tcp-socket', 'react-native-udp'];
// Source map paths are relative to the project directory.
const TOOLING_PATH_PATTERN = /^\/?(dev|test|benchmarks|scripts)\//;
const ENTRY_PATH_PATTERN = /^\/?index\.js$/;

function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function readJsonFile(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function readBundle(platform) {
  const {fileMetadata} = readJsonFile(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  return {
    sizeBytes: fs.statSync(bundlePath).size,
    sourcePaths: readJsonFile(`${bundlePath}.map`).sources,
  };
}

function listBundleErrors({sizeBytes, sourcePaths}) {
  const errors = sourcePaths
    .filter(sourcePath => TOOLING_PATH_PATTERN.test(sourcePath))
    .map(sourcePath => `must not contain ${sourcePath}`);
  // This also fails if the path format changes and defeats the filter above.
  if (!sourcePaths.some(sourcePath => ENTRY_PATH_PATTERN.test(sourcePath))) {
    errors.push('must contain /index.js');
  }
  for (const packageName of SOCKET_PACKAGES) {
    const packagePath = `node_modules/${packageName}/`;
    if (!sourcePaths.some(sourcePath => sourcePath.includes(packagePath))) {
      errors.push(`must contain ${packageName}`);
    }
  }
  if (sizeBytes >= SIZE_LIMIT_BYTES) {
    errors.push(`must be smaller than ${formatMegabytes(SIZE_LIMIT_BYTES)}`);
  }
  return errors;
}

console.log(`Exporting to ${OUTPUT_DIRECTORY}`);
runExpo([
  'export',
  ...PLATFORMS.flatMap(platform => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.sizeBytes)}, ${bundle.sourcePaths.length} source files`,
  );
  for (const error of listBundleErrors(bundle)) {
    console.error(`The ${platform} bundle ${error}`);
    process.exitCode = 1;
  }
}
