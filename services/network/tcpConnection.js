function ignoreLateError() {}

/**
 * Opens a TCP connection with `net` (react-native-tcp-socket or node:net).
 *
 * `onClose(error)` is called at most once, never synchronously and never after
 * `close()`; `error` is undefined when the peer closed normally. `write` does
 * nothing unless the connection is open, because the native module throws then.
 */
export function openTcpConnection(
  net,
  {host, port, connectTimeoutMs, onConnect, onData, onClose},
) {
  let state = 'connecting';

  // connectTimeout releases Android's two-thread connect pool; Node ignores it.
  const socket = net.createConnection(
    {host, port, connectTimeout: connectTimeoutMs},
    handleConnect,
  );
  const connectTimer = setTimeout(
    () =>
      handleClose(new Error(`connect timed out after ${connectTimeoutMs} ms`)),
    connectTimeoutMs,
  );
  const listeners = Object.entries({
    data: onData,
    error: handleClose,
    end: () => handleClose(),
    close: () => handleClose(),
  });
  listeners.forEach(([event, listener]) => socket.on(event, listener));

  function handleConnect() {
    if (state === 'connecting') {
      state = 'open';
      clearTimeout(connectTimer);
      socket.setNoDelay(true);
      onConnect?.();
    }
  }

  function handleClose(error) {
    close();
    onClose(error);
  }

  function close() {
    if (state === 'closed') {
      return;
    }
    state = 'closed';
    clearTimeout(connectTimer);
    listeners.forEach(([event, listener]) => socket.off(event, listener));
    // An "error" event without a listener throws, and iOS can emit a second one.
    socket.on('error', ignoreLateError);
    socket.destroy();
  }

  return {
    close,
    write(text) {
      if (state === 'open') {
        socket.write(text);
      }
    },
  };
}
