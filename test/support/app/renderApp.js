import {act, cleanupAsync} from '@testing-library/react-native';
import {renderRouter} from 'expo-router/testing-library';
import {Dimensions} from 'react-native';
import {createFakeNetwork} from '../../../dev/FakeNetwork';
import {createFakeSecureStore} from '../../../dev/FakeSecureStore';
import {createFakeSpotFeed} from '../../../dev/FakeSpotFeed';
import {
  storeTestLogins,
  TEST_API_KEY,
  TEST_FEED,
} from '../../../dev/testLogins';
import {DependenciesContext} from '../../../hooks/useServices';
import {createFakeLogbook} from '../../FakeLogbook';
import {createMemoryStorage} from '../memoryStorage';
import {buildSpotLine} from '../spotFixtures';
import {advanceTime, tapControls, triggerEvent} from './userActions';

const PHONE_SIZE = {width: 390, height: 844};
export const TABLET_SIZE = {width: 1180, height: 820};
/** The `records` of an install whose spot feed is the stand-in node. */
export const FEED_RECORDS = {spotFeed: {feed: TEST_FEED}};

const SPOT_UPDATE_MS = 300;

let runningApp = null;

async function mountApp(dependencies) {
  renderRouter('./app', {
    wrapper: ({children}) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  await advanceTime();
}

async function unmountApp() {
  await cleanupAsync();
  // Closing can wait for the replies to stop-transmit commands.
  await advanceTime(5000);
}

afterEach(async () => {
  if (runningApp) {
    await unmountApp();
    await act(async () => runningApp.radio.close());
    runningApp = null;
  }
});

function createStorage(records) {
  const entries = Object.entries(records).map(([name, data]) => [
    `shackdial/${name}`,
    JSON.stringify({version: 1, data}),
  ]);
  return createMemoryStorage({values: new Map(entries)});
}

/**
 * Renders the whole app on a stand-in network with one radio, a cluster node
 * and a logbook. `statusByCall` also links that node and that logbook.
 */
export async function renderApp({
  size = PHONE_SIZE,
  records = {},
  statusByCall,
  radioOptions,
  isAnnouncing = true,
  ...overrides
} = {}) {
  const network = createFakeNetwork();
  const radio = network.addRadio(radioOptions);
  const cluster = createFakeSpotFeed();
  const logbook = createFakeLogbook({apiKey: TEST_API_KEY, statusByCall});
  network.registerServer(TEST_FEED.host, TEST_FEED.port, cluster);

  const dependencies = {
    net: network.net,
    dgram: network.dgram,
    httpClient: logbook.httpClient,
    storage: createStorage(records),
    secureStore: createFakeSecureStore(createMemoryStorage()),
    files: {
      pickFile: jest.fn(),
      shareJsonFile: jest.fn(),
      deleteCachedFiles: jest.fn(),
    },
    getLocalNetworkPermission: async () => 'granted',
    ...overrides,
  };
  if (statusByCall) {
    await storeTestLogins(dependencies);
  }

  async function restartApp() {
    await unmountApp();
    await mountApp(dependencies);
  }

  /** Each spot has the fields of buildSpotLine. */
  function sendSpots(...spots) {
    return triggerEvent(
      () => spots.forEach(spot => cluster.sendLine(buildSpotLine(spot))),
      SPOT_UPDATE_MS,
    );
  }

  const dimensions = {...size, scale: 2, fontScale: 1};
  Dimensions.set({window: dimensions, screen: dimensions});
  await mountApp(dependencies);
  runningApp = {
    ...dependencies,
    network,
    radio,
    cluster,
    logbook,
    restartApp,
    sendSpots,
  };
  if (isAnnouncing) {
    await triggerEvent(radio.startAnnouncing);
  }
  return runningApp;
}

/** Opens the Deck of the stand-in radio, with no command recorded yet. */
export async function renderConnectedApp(options) {
  const app = await renderApp(options);
  await tapControls(/^Connect to Shack/);
  app.radio.takeCommands();
  return app;
}

export async function renderDemo(options) {
  const app = await renderApp(options);
  await tapControls('Try demo');
  return app;
}

/** Opens Settings without a radio. */
export async function renderSettings(options) {
  const app = await renderApp(options);
  await tapControls('Settings');
  return app;
}
