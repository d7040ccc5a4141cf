import {parseInteger} from '../radio/protocol/sliceFields';
import {ignoreRadioError} from '../radio/radioErrors';
import {
  buildSpotAddCommand,
  buildSpotRemoveCommand,
  SPOT_LIFETIME_MS,
} from './spotCommands';

const COMMAND_INTERVAL_MS = 500;

function getSpotKey({id, awardStatus}) {
  return `${id}:${awardStatus}`;
}

/**
 * Shows the spots given to `setSpots` in the desktop client. At most one command
 * is in flight, so tuning never waits behind spots. It removes only indexes that
 * the radio returned to it: "spot clear" would delete other programs' spots.
 */
export function createSpotPublisher(session) {
  let connection = null;
  let publishedByKey = new Map();
  let spots = [];
  let timer = null;
  let isSending = false;

  async function addSpot(spot) {
    const entry = {
      spotIndex: undefined,
      expiresAtMs: Date.now() + SPOT_LIFETIME_MS,
    };
    publishedByKey.set(getSpotKey(spot), entry);
    entry.spotIndex = parseInteger(
      await connection.sendCommand(buildSpotAddCommand(spot)),
    );
  }

  async function removeSpot(key) {
    const {spotIndex} = publishedByKey.get(key);
    publishedByKey.delete(key);
    // The radio can answer a repeated call and frequency with the same index.
    const isShared = [...publishedByKey.values()].some(
      entry => entry.spotIndex === spotIndex,
    );
    if (spotIndex !== undefined && !isShared) {
      await connection.sendCommand(buildSpotRemoveCommand(spotIndex));
    }
  }

  function startNextRequest() {
    const nowMs = Date.now();
    // The radio may have given an expired index to another program.
    publishedByKey.forEach(({expiresAtMs}, key) => {
      if (expiresAtMs <= nowMs) {
        publishedByKey.delete(key);
      }
    });
    const currentKeys = new Set(spots.map(getSpotKey));
    const staleKey = [...publishedByKey.keys()].find(
      key => !currentKeys.has(key),
    );
    if (staleKey) {
      return removeSpot(staleKey);
    }
    const newSpot = spots.find(
      spot =>
        nowMs - spot.receivedAt < SPOT_LIFETIME_MS &&
        !publishedByKey.has(getSpotKey(spot)),
    );
    return newSpot && addSpot(newSpot);
  }

  async function sendNextCommand() {
    timer = null;
    const request = startNextRequest();
    if (request) {
      isSending = true;
      await request.catch(ignoreRadioError);
      isSending = false;
      scheduleNextCommand();
    }
  }

  function scheduleNextCommand() {
    const hasWork = spots.length > 0 || publishedByKey.size > 0;
    if (connection && hasWork && !isSending) {
      timer ??= setTimeout(sendNextCommand, COMMAND_INTERVAL_MS);
    }
  }

  function setSpots(nextSpots) {
    spots = nextSpots;
    scheduleNextCommand();
  }

  session.onConnection(nextConnection => {
    clearTimeout(timer);
    timer = null;
    connection = nextConnection;
    publishedByKey = new Map();
    scheduleNextCommand();
  });

  return {setSpots};
}
