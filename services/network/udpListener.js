/**
 * Listens for UDP datagrams with `dgram` (react-native-udp or node:dgram).
 * `onError` is called at most once, after which the listener is closed.
 */
export function openUdpListener(
  dgram,
  {port, multicastGroup, onListening, onMessage, onError},
) {
  let socket = null;
  let isClosed = false;
  let isBinding = false;

  function close() {
    if (!isClosed) {
      isClosed = true;
      socket?.off('message', onMessage);
      if (!isBinding) {
        socket?.close();
      }
    }
  }

  // Android runs bind and close on different threads, so close waits for bind.
  function finishBinding() {
    if (isBinding && isClosed) {
      socket.close();
    }
    isBinding = false;
  }

  function handleError(error) {
    finishBinding();
    if (!isClosed) {
      close();
      onError(error);
    }
  }

  function joinMulticastGroup() {
    try {
      socket.addMembership(multicastGroup);
    } catch {
      // Broadcasts still arrive on most devices without the membership.
    }
  }

  function handleListening() {
    finishBinding();
    if (isClosed) {
      return;
    }
    if (multicastGroup) {
      joinMulticastGroup();
    }
    onListening?.(socket.address().port);
  }

  try {
    // Node reads reuseAddr and iOS reads reusePort; Android always reuses.
    socket = dgram.createSocket({
      type: 'udp4',
      reuseAddr: true,
      reusePort: true,
    });
    socket.on('error', handleError);
    socket.on('message', onMessage);
    socket.once('listening', handleListening);
    isBinding = true;
    socket.bind(port);
  } catch (error) {
    handleError(error);
  }

  return {close};
}
