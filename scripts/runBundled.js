const {spawnSync} = require('node:child_process');
const path = require('node:path');
const esbuild = require('esbuild');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'build', 'node');

/**
 * Bundles `entryPath`, whose imports omit file extensions as Metro allows, runs
 * it in a new Node process and returns the exit code.
 */
function runBundled(entryPath, {nodeOptions = [], scriptArguments = []} = {}) {
  const outputPath = path.join(OUTPUT_DIRECTORY, path.basename(entryPath));
  esbuild.buildSync({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    // A phone runs the JavaScript `buffer` package, not Node's native Buffer.
    alias: {buffer: require.resolve('buffer/')},
    logLevel: 'error',
  });
  const {status} = spawnSync(
    process.execPath,
    [...nodeOptions, outputPath, ...scriptArguments],
    {stdio: 'inherit'},
  );
  return status ?? 1;
}

if (require.main === module) {
  const [entryPath, ...scriptArguments] = process.argv.slice(2);
  process.exitCode = runBundled(entryPath, {scriptArguments});
}

module.exports = {runBundled};
