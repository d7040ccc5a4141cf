const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const {setTimeout: delayMs} = require('node:timers/promises');
const {chromium} = require('playwright-core');
const which = require('which');

const SERVER_TIMEOUT_MS = 120_000;
// The first request builds the whole bundle.
const PAGE_LOAD_TIMEOUT_MS = 600_000;

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitForServer(url) {
  const deadlineMs = Date.now() + SERVER_TIMEOUT_MS;
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not answer within ${SERVER_TIMEOUT_MS} ms`);
    }
    await delayMs(250);
  }
}

/**
 * Starts `npm run dev` and Chromium, calls `task(openPage)` and stops both.
 * `openPage({width, height, scale})` resolves a fresh install of the app.
 * Any console error in a page fails the run.
 */
async function runInPreview(
  task,
  {serverArguments = [], browserArguments = []} = {},
) {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const browser = await chromium.launch({
    executablePath,
    args: browserArguments,
  });
  const server = spawn(
    'npm',
    ['run', 'dev', '--', '--port', port, ...serverArguments],
    {
      env: {
        ...process.env,
        CI: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
      detached: true,
    },
  );
  const errors = [];

  async function openPage({width, height, scale = 1}) {
    const size = {width, height};
    const page = await browser.newPage({
      viewport: size,
      screen: size,
      deviceScaleFactor: scale,
    });
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('pageerror', error => errors.push(error.stack));
    await page.goto(url, {timeout: PAGE_LOAD_TIMEOUT_MS});
    return page;
  }

  try {
    await waitForServer(url);
    await task(openPage);
  } finally {
    process.kill(-server.pid);
    await browser.close();
    errors.forEach(error => console.error(`Console error: ${error}`));
  }
  if (errors.length > 0) {
    throw new Error(`expected no console error, received ${errors.length}`);
  }
}

module.exports = {runInPreview};
