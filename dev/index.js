// The development entry point: the real app on stand-ins that open no socket.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerApp} from '../App';
import {formatHistoryRow} from '../services/demo/cluster/clusterFormat';
import {DEMO_SPOTS} from '../services/demo/cluster/demoSpots';
import {createSimulatedState} from '../services/demo/radio/simulatedState';
import {createFakeLogbook} from '../test/FakeLogbook';
import {fakeFiles} from './FakeFiles';
import {createFakeNetwork} from './FakeNetwork';
import {SHACK_RADIO} from './FakeRadioLink';
import {createFakeSecureStore} from './FakeSecureStore';
import {createFakeSpotFeed} from './FakeSpotFeed';
import {storeTestLogins, TEST_API_KEY, TEST_FEED} from './testLogins';

const HISTORY_INTERVAL_MS = 40_000;

const network = createFakeNetwork();
const shack = network.addRadio();
// No desktop client is connected to this radio, so it has no slices.
const cabin = network.addRadio({
  identity: {
    ...SHACK_RADIO,
    nickname: 'Cabin',
    model: 'FLEX-8400',
    serial: '0000-0000-8400-0002',
    ip: '192.0.2.11',
  },
  state: {...createSimulatedState(), stations: [], slices: [], panadapters: []},
});
shack.startAnnouncing();
cabin.startAnnouncing();

const cluster = createFakeSpotFeed({
  historyRows: DEMO_SPOTS.map((spot, index) =>
    formatHistoryRow(spot, Date.now() - index * HISTORY_INTERVAL_MS),
  ).reverse(),
});
network.registerServer(TEST_FEED.host, TEST_FEED.port, cluster);

const logbook = createFakeLogbook({
  apiKey: TEST_API_KEY,
  statusByCall: {
    ZL7ABC: 'NeededBand',
    JA1ABC: 'NeededBand',
    K1ABC: 'Worked',
    DL1ABC: 'Worked',
    VK6ABC: 'Worked',
    G4ABC: 'Worked',
  },
});

// For the debugger's console, for example `standIns.shack.setSilent(true)`.
globalThis.standIns = {shack, cabin, cluster, logbook};

const secureStore = createFakeSecureStore(AsyncStorage);
const loginsStored = AsyncStorage.getItem('shackdial/spotFeed').then(
  storedFeed =>
    storedFeed ?? storeTestLogins({storage: AsyncStorage, secureStore}),
);

// A reloaded browser page starts at Connect, as the app does on a phone.
globalThis.history?.replaceState(null, '', '/');

registerApp({
  net: network.net,
  dgram: network.dgram,
  httpClient: logbook.httpClient,
  storage: {
    ...AsyncStorage,
    getItem: key => loginsStored.then(() => AsyncStorage.getItem(key)),
  },
  secureStore,
  files: fakeFiles,
  getLocalNetworkPermission: async () => 'granted',
});
