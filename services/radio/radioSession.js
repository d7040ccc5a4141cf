import {EventEmitter} from 'eventemitter3';
import {subscribeToEvent} from '../../utils/events';
import {createRadioConnection} from './radioConnection';
import {getUserMessage, RadioError} from './radioErrors';
import {EMPTY_RADIO_VIEW} from './state/radioModel';
import {createStationChoice} from './state/stationChoice';

export const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];

export const INITIAL_SESSION = {
  state: 'Disconnected',
  radio: null,
  reconnectAttempt: 0,
  errorMessage: null,
};

/** Returns `radio` as it identified itself. DHCP can reassign its address. */
function mergeIdentity({state, radio}, identity) {
  const serial = identity.serial || radio.serial || '';
  if (serial === (radio.serial ?? '')) {
    const nickname = identity.nickname || radio.nickname || '';
    // Discovery names the model more exactly than `info` does.
    return {...radio, serial, nickname, model: radio.model || identity.model};
  }
  if (state === 'Lost' && radio.serial) {
    throw new RadioError('otherRadio', `serial at ${radio.ip} has changed`);
  }
  return {...radio, ...identity};
}

/**
 * The connection state machine:
 *
 *   Disconnected -> Connecting -> Connected <-> Lost -> Disconnected
 */
export function createRadioSession({confirmBandChange}) {
  const events = new EventEmitter();
  let session = INITIAL_SESSION;
  let transport = null;
  let stationChoice = null;
  let connection = null;
  let reconnectTimer = null;
  let isSuspended = false;

  function updateSession(patch) {
    session = {...session, ...patch};
    events.emit('session', session);
  }

  function closeConnection() {
    clearTimeout(reconnectTimer);
    connection?.close();
    connection = null;
    isSuspended = false;
  }

  async function openConnection() {
    const attempt = createRadioConnection({
      transport,
      stationChoice,
      confirmBandChange,
      onRoundTrip: roundTripMs => events.emit('roundTrip', roundTripMs),
      onLost: handleFailure,
    });
    connection = attempt;
    const {radio, error} = await attempt
      .connect(session.radio)
      .then(identity => ({radio: mergeIdentity(session, identity)}))
      .catch(connectError => ({error: connectError}));

    if (connection !== attempt) {
      return;
    }
    if (error) {
      handleFailure(error);
      return;
    }
    attempt.model.onView(view => events.emit('view', view));
    attempt.model.publishView();
    updateSession({...INITIAL_SESSION, state: 'Connected', radio});
  }

  function handleFailure(error) {
    const delayMs = RECONNECT_DELAYS_MS[session.reconnectAttempt];
    if (session.state === 'Connecting') {
      endSession(getUserMessage(error));
    } else if (delayMs === undefined) {
      endSession(`Gave up reconnecting. ${getUserMessage(error)}`);
    } else {
      closeConnection();
      reconnectTimer = setTimeout(openConnection, delayMs);
      updateSession({
        state: 'Lost',
        reconnectAttempt: session.reconnectAttempt + 1,
        errorMessage: session.errorMessage ?? getUserMessage(error),
      });
    }
  }

  function resetSession(patch) {
    closeConnection();
    updateSession({...INITIAL_SESSION, ...patch});
    events.emit('view', EMPTY_RADIO_VIEW);
  }

  function endSession(errorMessage) {
    resetSession({errorMessage});
  }

  /** `radio` needs `ip` and `port`; `radioTransport` is `{net, dgram}`. */
  function connect(radio, radioTransport) {
    transport = radioTransport;
    stationChoice = createStationChoice(radio.stationClientId);
    resetSession({state: 'Connecting', radio});
    return openConnection();
  }

  /** Closes the socket without reconnecting until `resumeConnection`. */
  function suspendConnection() {
    if (session.state === 'Connecting') {
      endSession(null);
    } else if (session.state !== 'Disconnected') {
      closeConnection();
      isSuspended = true;
      updateSession({state: 'Lost', reconnectAttempt: 0, errorMessage: null});
    }
  }

  function resumeConnection() {
    if (isSuspended) {
      isSuspended = false;
      openConnection();
    }
  }

  function reportNetworkLoss() {
    if (session.state === 'Connected') {
      handleFailure(
        new RadioError('networkLost', 'no network interface is up'),
      );
    }
  }

  /** Makes later reconnects use the address that discovery reports. */
  function updateAddress({serial, ip, port}) {
    const {radio} = session;
    if (radio?.serial === serial && (radio.ip !== ip || radio.port !== port)) {
      updateSession({radio: {...radio, ip, port}});
    }
  }

  /** Returns the open connection; throws a RadioError in any other state. */
  function getConnection() {
    if (session.state !== 'Connected' || !connection) {
      throw new RadioError('notConnected', `session state is ${session.state}`);
    }
    return connection;
  }

  function chooseStation(clientId) {
    stationChoice.chooseStation(clientId);
    connection?.model.publishView();
    updateSession({radio: {...session.radio, stationClientId: clientId}});
  }

  /** Calls `callback` with each new open connection, and with null at its end. */
  function onConnection(callback) {
    let reportedConnection = null;
    return subscribeToEvent(events, 'session', ({state}) => {
      const currentConnection = state === 'Connected' ? connection : null;
      if (currentConnection !== reportedConnection) {
        reportedConnection = currentConnection;
        callback(currentConnection);
      }
    });
  }

  return {
    connect,
    close: () => endSession(null),
    suspendConnection,
    resumeConnection,
    reportNetworkLoss,
    updateAddress,
    chooseStation,
    getConnection,
    getSession: () => session,
    getLastLineAtMs: () => connection?.getLastLineAtMs(),
    onConnection,
    onSession: callback => subscribeToEvent(events, 'session', callback),
    onView: callback => subscribeToEvent(events, 'view', callback),
    onRoundTrip: callback => subscribeToEvent(events, 'roundTrip', callback),
  };
}
