import {EventEmitter} from 'eventemitter3';
import {subscribeToEvent} from '../../utils/events';
import {getCredentialsError} from '../../utils/spots/credentials';
import {openClusterSession} from './clusterSession';
import {createLoginLimiter} from './loginLimiter';

// Indexed by the number of consecutive sessions that were not stable.
const RECONNECT_DELAYS_MS = [5000, 30_000, 60_000, 120_000, 240_000];
const MAX_RECONNECT_DELAY_MS = 300_000;
const STABLE_SESSION_MS = 120_000;
const LOGIN_INTERVAL_REASON =
  'Waiting before the next login, because nodes block rapid reconnects.';

const IDLE_STATE = {
  status: 'idle',
  reason: null,
  retryAtMs: null,
  retryAllowedAtMs: null,
};

function areSettingsEqual(settings, otherSettings) {
  return Object.keys(settings).every(
    key => settings[key] === otherSettings[key],
  );
}

/**
 * Keeps at most one connection to a DX cluster node, opened with `net`.
 *
 * The state has these fields, each of the last three null when it does not apply:
 *   status            'idle', 'connecting', 'connected' or 'disconnected'
 *   reason            why the feed is disconnected, as text for the user
 *   retryAtMs         when the next login is scheduled
 *   retryAllowedAtMs  until when `retryLogin()` has to wait
 */
export function createSpotFeed(net) {
  const emitter = new EventEmitter();
  const loginLimiter = createLoginLimiter();
  let state = IDLE_STATE;
  let settings = null;
  let session = null;
  let connectedAtMs = null;
  let failureCount = 0;
  let retryTimer = null;
  let isSuspended = false;

  function updateRetryTimer() {
    clearTimeout(retryTimer);
    if (state.retryAtMs !== null && !isSuspended) {
      retryTimer = setTimeout(
        openSession,
        Math.max(0, state.retryAtMs - Date.now()),
      );
    }
  }

  function setState(fields) {
    state = {...IDLE_STATE, ...fields};
    updateRetryTimer();
    emitter.emit('state', state);
  }

  function setDisconnected(reason, retryAtMs = null) {
    const retryAllowedAtMs = loginLimiter.getAllowedAtMs(settings);
    setState({status: 'disconnected', reason, retryAtMs, retryAllowedAtMs});
  }

  function openSession() {
    connectedAtMs = null;
    session = openClusterSession(net, settings, {
      onCallSent: () => loginLimiter.recordLogin(settings),
      onLogin() {
        connectedAtMs = Date.now();
        setState({status: 'connected'});
      },
      onSpot: spot => emitter.emit('spot', spot),
      onEnd: handleSessionEnd,
    });
    setState({status: 'connecting'});
  }

  function closeSession() {
    session?.close();
    session = null;
  }

  function handleSessionEnd({cause, reason, lockoutMs}) {
    session = null;
    if (cause === 'refusal') {
      loginLimiter.recordRefusal(settings);
    } else if (cause === 'lockout') {
      loginLimiter.recordLockout(settings, lockoutMs);
    }

    // A login after a replacement would disconnect the other program in turn.
    if (cause === 'refusal' || cause === 'replacement') {
      setDisconnected(reason);
    } else {
      scheduleReconnect(reason);
    }
  }

  function scheduleReconnect(reason) {
    const wasStable =
      connectedAtMs !== null && Date.now() - connectedAtMs >= STABLE_SESSION_MS;
    failureCount = wasStable ? 0 : failureCount + 1;
    const delayMs = RECONNECT_DELAYS_MS[failureCount] ?? MAX_RECONNECT_DELAY_MS;
    const allowedAtMs = loginLimiter.getAllowedAtMs(settings) ?? 0;
    setDisconnected(reason, Math.max(Date.now() + delayMs, allowedAtMs));
  }

  function openSessionWhenAllowed(delayReason) {
    const credentialsError = getCredentialsError(settings);
    const allowedAtMs = loginLimiter.getAllowedAtMs(settings);
    if (credentialsError) {
      setDisconnected(credentialsError);
    } else if (allowedAtMs !== null) {
      setDisconnected(delayReason, allowedAtMs);
    } else {
      openSession();
    }
  }

  return {
    /** Replaces the connection, unless it is open with the same settings. */
    connect({host, port, loginCall, password}) {
      const nextSettings = {
        host,
        port,
        loginCall: loginCall.trim(),
        password: password?.trim() ?? '',
      };
      if (session && areSettingsEqual(settings, nextSettings)) {
        return;
      }
      closeSession();
      settings = nextSettings;
      failureCount = 0;
      openSessionWhenAllowed(LOGIN_INTERVAL_REASON);
    },
    /** Logs in again now, or at `retryAllowedAtMs` when that is later. */
    retryLogin() {
      if (state.status === 'disconnected') {
        openSessionWhenAllowed(state.reason);
      }
    },
    /** Leaves the socket open, but stops probes and scheduled logins. */
    suspendConnection() {
      isSuspended = true;
      session?.suspendConnection();
      updateRetryTimer();
    },
    /** Probes the open connection, or continues with the scheduled login. */
    resumeConnection() {
      if (isSuspended) {
        isSuspended = false;
        session?.resumeConnection();
        updateRetryTimer();
      }
    },
    /** Disconnects. Subscriptions and login intervals outlast the call. */
    close() {
      closeSession();
      settings = null;
      setState(IDLE_STATE);
    },
    getState: () => state,
    onSpot: callback => subscribeToEvent(emitter, 'spot', callback),
    onState: callback => subscribeToEvent(emitter, 'state', callback),
  };
}
