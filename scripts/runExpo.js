const {execFileSync} = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.dirname(__dirname);

/** Runs the Expo CLI offline and returns its standard output; throws on failure. */
function runExpo(cliArguments, environmentOverrides = {}) {
  return execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...environmentOverrides,
      },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

module.exports = {PROJECT_DIRECTORY, runExpo};
