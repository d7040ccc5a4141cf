import {
  isPossibleRefusal,
  isReplacementNotice,
  parseLockoutMs,
} from '../../utils/spots/clusterMessages';
import {openTcpConnection} from '../network/tcpConnection';
import {createClusterReader} from './clusterReader';
import {createIdleMonitor} from './idleMonitor';

const CONNECT_TIMEOUT_MS = 10_000;
const LOGIN_TIMEOUT_MS = 30_000;
const REFUSAL_TIMEOUT_MS = 3000;
const HISTORY_COMMAND = 'sh/dx 30';

const REASONS = {
  unreachable:
    'Could not reach the node. Check the host, the port and your network.',
  closed: 'The node closed the connection.',
  lost: 'The connection to the node was lost.',
  loginTimeout: 'The node did not complete the login. Check the host and port.',
  passwordMissing: 'The node asks for a password. Enter it in Settings.',
  passwordRefused: 'The node did not accept the password.',
};

/**
 * Opens one connection to a cluster node and logs in.
 *
 * `onEnd({cause, reason, lockoutMs})` is called at most once and never after
 * `close()`. `cause` is 'failure', 'lockout', 'refusal' or 'replacement', and
 * `reason` is text for the user.
 */
export function openClusterSession(
  net,
  {host, port, loginCall, password},
  {onCallSent, onLogin, onSpot, onEnd},
) {
  let phase = 'connecting';
  let isSuspended = false;
  let isCallSent = false;
  let isPasswordSent = false;
  let isHistoryRequested = false;
  let refusalLine = null;
  let loginTimer = null;

  const messageHandlers = {
    loginPrompt: handleLoginPrompt,
    passwordPrompt: handlePasswordPrompt,
    commandPrompt: handleCommandPrompt,
    spot: handleSpot,
    text: handleText,
  };
  const reader = createClusterReader((type, value) => {
    if (phase !== 'closed') {
      messageHandlers[type](value);
    }
  });
  const idleMonitor = createIdleMonitor({
    // A node answers an empty line with its prompt.
    sendProbe: () => sendLine(''),
    onTimeout: () => handleFailure(REASONS.lost),
  });
  const connection = openTcpConnection(net, {
    host,
    port,
    connectTimeoutMs: CONNECT_TIMEOUT_MS,
    onConnect() {
      phase = 'loggingIn';
      startLoginTimer(LOGIN_TIMEOUT_MS);
    },
    onData(bytes) {
      idleMonitor.recordData();
      reader.pushBytes(bytes);
    },
    onClose(error) {
      const reason = error ? REASONS.lost : REASONS.closed;
      handleFailure(phase === 'connecting' ? REASONS.unreachable : reason);
    },
  });

  function sendLine(line) {
    connection.write(`${line}\r\n`);
  }

  function startLoginTimer(timeoutMs) {
    clearTimeout(loginTimer);
    loginTimer = setTimeout(
      () => handleFailure(REASONS.loginTimeout),
      timeoutMs,
    );
  }

  // CC Cluster prompts twice, so a second prompt alone is not a refusal.
  function handleLoginPrompt() {
    if (!isCallSent) {
      isCallSent = true;
      sendLine(loginCall);
      onCallSent();
    } else if (refusalLine) {
      endSession({cause: 'refusal', reason: refusalLine});
    }
  }

  function handlePasswordPrompt() {
    if (!password) {
      endSession({cause: 'refusal', reason: REASONS.passwordMissing});
    } else if (isPasswordSent) {
      const reason = refusalLine ?? REASONS.passwordRefused;
      endSession({cause: 'refusal', reason});
    } else {
      isPasswordSent = true;
      sendLine(password);
    }
  }

  function handleCommandPrompt({supportsHistory}) {
    if (supportsHistory && !isHistoryRequested) {
      isHistoryRequested = true;
      sendLine(HISTORY_COMMAND);
    }
    completeLogin();
  }

  function handleSpot(spot) {
    completeLogin();
    onSpot(spot);
  }

  function completeLogin() {
    if (phase === 'loggedIn') {
      return;
    }
    phase = 'loggedIn';
    refusalLine = null;
    clearTimeout(loginTimer);
    if (!isSuspended) {
      idleMonitor.startTimer();
    }
    onLogin();
  }

  function handleText(line) {
    if (isReplacementNotice(line)) {
      endSession({cause: 'replacement', reason: line});
    } else if (phase === 'loggingIn') {
      handleLoginReply(line);
    }
  }

  function handleLoginReply(line) {
    const lockoutMs = parseLockoutMs(line);
    if (lockoutMs !== null) {
      endSession({cause: 'lockout', reason: line, lockoutMs});
    } else if (isCallSent && !refusalLine && isPossibleRefusal(line)) {
      // DXSpider's whole answer to a wrong password is "Sorry".
      const isUnexplained = isPasswordSent && line === 'Sorry';
      refusalLine = isUnexplained ? `Sorry. ${REASONS.passwordRefused}` : line;
      startLoginTimer(REFUSAL_TIMEOUT_MS);
    }
  }

  function handleFailure(reason) {
    endSession(
      refusalLine
        ? {cause: 'refusal', reason: refusalLine}
        : {cause: 'failure', reason},
    );
  }

  function endSession(result) {
    close();
    onEnd(result);
  }

  function close() {
    phase = 'closed';
    clearTimeout(loginTimer);
    idleMonitor.stopTimer();
    connection.close();
  }

  return {
    close,
    suspendConnection() {
      isSuspended = true;
      idleMonitor.stopTimer();
    },
    resumeConnection() {
      isSuspended = false;
      if (phase === 'loggedIn') {
        idleMonitor.probeConnection();
      }
    },
  };
}
