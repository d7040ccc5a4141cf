import {createSliceController} from './controls/sliceController';
import {SLICE_SNAPSHOT_COMMAND} from './controls/sliceControls';
import {startHeartbeat} from './heartbeat';
import {parseRadioInfo} from './protocol/radioLine';
import {isErrorResult, RESULT_CODES} from './protocol/resultCodes';
import {createResultError, ignoreRadioError, RadioError} from './radioErrors';
import {createRadioLink} from './radioLink';
import {createRadioModel} from './state/radioModel';

/**
 * Everything that belongs to one socket. A reconnect creates a new connection,
 * so no slice, pending request or throttled command can carry over.
 * `onLost(error)` is called at most once, and only after `connect` resolved.
 */
export function createRadioConnection({
  transport,
  stationChoice,
  confirmBandChange,
  onRoundTrip,
  onLost,
}) {
  const link = createRadioLink(transport.net);
  const timedOutSequences = new Set();
  let hasStationList = false;
  // Until the list is complete, the first of two stations looks like the only one.
  const model = createRadioModel({
    resolveStation: stations =>
      hasStationList ? stationChoice.resolveStation(stations) : null,
  });
  const controller = createSliceController({
    sendCommand,
    requestSnapshot,
    model,
    confirmBandChange,
  });
  let ownHandle = null;
  let boundHandle = null;
  let heartbeat = null;
  let closeError = null;
  let snapshotRequest = null;
  let needsAnotherSnapshot = false;

  link.onStatus(status =>
    model.receiveStatus(status, status.handle === ownHandle),
  );
  link.onLine(handleLateReply);
  link.onClose(handleFailure);
  model.onView(bindStation);

  // The app joins as a non-GUI client: "client gui" would take a station slot.
  function bindStation({station}) {
    if (station && station.handle !== boundHandle) {
      boundHandle = station.handle;
      link
        .send(`client bind client_id=${station.clientId}`)
        .catch(ignoreRadioError);
    }
  }

  async function sendRequired(command) {
    const {result} = await link.send(command);
    if (isErrorResult(result)) {
      throw createResultError(command, result);
    }
  }

  /** Resolves the reply body of `command`; rejects for any non-zero result. */
  async function sendCommand(command, onSuccess) {
    const {result, reply} = await link
      .send(command, onSuccess)
      .catch(handleSendError);
    if (result !== RESULT_CODES.success) {
      throw createResultError(command, result);
    }
    return reply;
  }

  // A snapshot that is already under way can be older than the new request.
  function requestSnapshot() {
    needsAnotherSnapshot = snapshotRequest !== null;
    snapshotRequest ??= link
      .send(SLICE_SNAPSHOT_COMMAND)
      .catch(ignoreRadioError)
      .finally(() => {
        snapshotRequest = null;
        if (needsAnotherSnapshot) {
          requestSnapshot();
        }
      });
  }

  // The radio can still execute a command that timed out, without an echo.
  function handleSendError(error) {
    if (error.code === 'replyTimeout') {
      timedOutSequences.add(error.sequence);
      requestSnapshot();
    }
    throw error;
  }

  // Commands can complete out of order, so the first snapshot may be too early.
  function handleLateReply({sequence}) {
    if (timedOutSequences.delete(sequence)) {
      requestSnapshot();
    }
  }

  /** Performs the handshake and resolves the radio's identity. */
  async function connect({ip, port}) {
    ownHandle = (await link.connect(ip, port)).handle;
    await link.send('client program ShackDial');
    const info = await link.send('info');
    await sendRequired('sub client all');
    hasStationList = true;
    model.publishView();
    await Promise.all([
      sendRequired(SLICE_SNAPSHOT_COMMAND),
      link.send('sub pan all'),
      link.send('sub tx all'),
      link.send('sub radio all'),
      link.send('keepalive enable'),
    ]);
    if (closeError) {
      throw closeError;
    }
    heartbeat = startHeartbeat(link, {onRoundTrip, onSilence: handleFailure});
    return parseRadioInfo(info.reply);
  }

  function handleFailure(error) {
    closeError = error;
    if (heartbeat) {
      onLost(error);
    }
  }

  function close() {
    closeError ??= new RadioError(
      'connectionClosed',
      'connection closed locally',
    );
    heartbeat?.close();
    link.close();
    controller.close();
    model.close();
  }

  return {
    transport,
    model,
    controller,
    connect,
    close,
    onStatus: link.onStatus,
    sendCommand,
    getLastLineAtMs: () => heartbeat?.getLastLineAtMs(),
  };
}
