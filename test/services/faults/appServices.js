import {Agent} from 'node:http';
import net from 'node:net';
import {create as createAxios} from 'axios';
import {createLogbook} from '../../../services/logbook/logbook';
import {createMacroQueue} from '../../../services/macros/macroQueue';
import {createDeckControls} from '../../../services/radio/controls/deckControls';
import {getUserMessage} from '../../../services/radio/radioErrors';
import {createRadioSession} from '../../../services/radio/radioSession';
import {createSpotFeed} from '../../../services/spots/spotFeed';
import {createSpotList} from '../../../services/spots/spotList';
import {createSpotPublisher} from '../../../services/spots/spotPublisher';
import {LINK} from '../../support/logbookFixture';
import {createMemoryStorage} from '../../support/memoryStorage';
import {LOOPBACK_HOST} from '../../support/tcpServer';

const PUBLISHED_SPOT_COUNT = 3;

/** Wires the real services to `ports`. `state` holds what a screen would show. */
export async function startAppServices(ports) {
  const state = {
    spots: [],
    items: [],
    isKeyed: false,
    hasAlert: false,
    logbook: null,
  };
  const errorMessages = new Set();
  const reportError = error => errorMessages.add(getUserMessage(error));

  const session = createRadioSession({confirmBandChange: async () => true});
  const deck = createDeckControls({
    session,
    onError: reportError,
    onLeaveFrequency() {},
  });
  const queue = createMacroQueue({
    session,
    onChange(patch) {
      Object.assign(state, patch);
      patch.items
        ?.filter(({error}) => error)
        .forEach(({error}) => errorMessages.add(error));
    },
    onTransmitAlert: () => Object.assign(state, {hasAlert: true}),
  });
  const publisher = createSpotPublisher(session);
  const spotList = createSpotList({
    onChange(spots) {
      state.spots = spots;
      publisher.setSpots(spots.slice(0, PUBLISHED_SPOT_COUNT));
    },
  });
  const feed = createSpotFeed(net);
  const logbook = createLogbook({
    // Without keep-alive, a socket that stays open is a leak.
    httpClient: createAxios({proxy: false, httpAgent: new Agent()}),
    storage: createMemoryStorage(),
    onChange: logbookState => Object.assign(state, {logbook: logbookState}),
  });

  feed.onSpot(spotList.addSpot);
  feed.connect({
    host: LOOPBACK_HOST,
    port: ports.cluster,
    loginCall: 'N0CALL-7',
  });
  await logbook.loadStoredIndex({
    ...LINK,
    baseUrl: `http://${LOOPBACK_HOST}:${ports.logbook}`,
  });
  logbook.startPolling();

  /** Taps the radio if the app gave up on it, and the feed's Retry button. */
  function retryConnections() {
    if (session.getSession().state === 'Disconnected') {
      session.connect({ip: LOOPBACK_HOST, port: ports.radio}, {net});
    }
    feed.retryLogin();
  }

  function close() {
    session.close();
    feed.close();
    spotList.clearSpots();
    return logbook.close();
  }

  return {
    state,
    errorMessages,
    session,
    deck,
    queue,
    feed,
    logbook,
    reportError,
    retryConnections,
    close,
  };
}
