import {EventEmitter} from 'eventemitter3';
import {isUnfinishedItem} from '../../../services/macros/queueRunner';
import {SLICE_FIELDS} from '../../../services/radio/protocol/sliceFields';
import {startAppServices} from './appServices';
import {startFaultNetwork} from './faultNetwork';
import {FAULT_KINDS} from './faultProxy';
import {createRandomSource} from './randomSource';
import {createWorkload} from './workload';

// Below the reply timeout, up to Lost, and beyond the last reconnect attempt.
const MAX_FAULT_DURATIONS_MS = [2000, 2000, 6000, 6000, 6000, 15_000, 60_000];
const STALL_DIRECTIONS = [['toServer'], ['toClient'], ['toServer', 'toClient']];
// Longer than the proxy's delay plus the reply timeout.
const QUIET_PERIOD_MS = 6000;
const RECOVERY_TIMEOUT_MS = 120_000;
// The selection is compared separately, as isSelectionActive.
const COMPARED_FIELDS = Object.keys(SLICE_FIELDS).filter(
  name => name !== 'isActive',
);

function describeRadio({slices, isTransmitting}) {
  const pickFields = slice =>
    Object.fromEntries(COMPARED_FIELDS.map(name => [name, slice[name]]));
  return {
    isTransmitting,
    slicesByIndex: Object.fromEntries(
      slices.map(slice => [slice.index, pickFields(slice)]),
    ),
  };
}

function isRecovered({session, feed, state}) {
  return (
    session.getSession().state === 'Connected' &&
    feed.getState().status === 'connected' &&
    !state.items.some(isUnfinishedItem) &&
    state.logbook.transfer === null
  );
}

async function waitForRecovery(app, network) {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  await network.advanceTime(QUIET_PERIOD_MS);
  while (!isRecovered(app)) {
    if (Date.now() > deadlineMs) {
      throw new Error(`no recovery within ${RECOVERY_TIMEOUT_MS} ms`);
    }
    app.retryConnections();
    await network.advanceTime(1000);
  }
}

async function readStates(app, network, workload) {
  const {dxCall, frequencyHz} = workload.sendSpot();
  app.logbook.refreshIndex();
  await network.advanceTime(500);
  const {spots, logbook} = app.state;
  const view = app.session.getConnection().model.getView();
  const spotKeys = spots.map(spot => `${spot.dxCall} ${spot.frequencyHz}`);
  return {
    appState: {
      ...describeRadio(view),
      isSelectionActive: network.radio.state.slices.some(
        ({index, isActive}) => isActive && index === view.selectedSlice?.index,
      ),
      newestSpotKey: spotKeys[0],
      unsentSpotKeys: spotKeys.filter(key => !workload.sentSpotKeys.has(key)),
      qsoCount: logbook.awardIndex?.qsoCount,
    },
    expectedState: {
      ...describeRadio(network.radio.state),
      isSelectionActive: true,
      newestSpotKey: `${dxCall} ${frequencyHz}`,
      unsentSpotKeys: [],
      qsoCount: network.wavelog.qsos.length,
    },
  };
}

async function runFault({app, network, workload, random}, fault) {
  await workload.runActions(random.drawInteger(3000));
  network.setFault(fault);
  workload.startDownload();
  await workload.runActions(fault.durationMs);
  network.setFault(null);
  await waitForRecovery(app, network);

  const states = await readStates(app, network, workload);
  const isKeyingReported = app.state.isKeyed || app.state.hasAlert;
  app.state.hasAlert = false;
  network.radio.setTransmitting(false);
  return {fault, ...states, isKeyingReported};
}

// A closed connection's emitters are garbage, so only growth in one is a leak.
function countMaxListeners(listenerSpy) {
  return Math.max(
    ...[...new Set(listenerSpy.mock.contexts)].map(
      emitter =>
        emitter.eventNames().flatMap(name => emitter.listeners(name)).length,
    ),
  );
}

/** Runs the services through `faultCount` faults and resolves what happened. */
export async function runFaults({seed, faultCount}) {
  const listenerSpy = jest.spyOn(EventEmitter.prototype, 'on');
  const random = createRandomSource(seed);
  const network = await startFaultNetwork(seed);
  try {
    const app = await startAppServices(network.ports);
    const workload = createWorkload(app, network, random);
    const sessionStates = [];
    app.session.onSession(({state}) => sessionStates.push(state));
    await waitForRecovery(app, network);
    const initialListenerCount = countMaxListeners(listenerSpy);

    const recoveries = [];
    for (let index = 0; index < faultCount; index++) {
      const fault = {
        index,
        kind: FAULT_KINDS[index % FAULT_KINDS.length],
        durationMs: random.drawInteger(random.drawItem(MAX_FAULT_DURATIONS_MS)),
        directions: random.drawItem(STALL_DIRECTIONS),
      };
      recoveries.push(await runFault({app, network, workload, random}, fault));
    }

    const listenerCount = countMaxListeners(listenerSpy) - initialListenerCount;
    await app.close();
    await network.advanceTime(0);
    return {
      ...network.commandAudit,
      recoveries,
      sessionStates,
      errorMessages: [...app.errorMessages],
      leaks: {
        listenerCount,
        timerCount: jest.getTimerCount(),
        socketCount: network.countSockets(),
      },
    };
  } finally {
    await network.close();
  }
}
