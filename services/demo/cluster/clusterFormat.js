// toUTCString has the fixed format "Thu, 07 Jan 2027 20:33:00 GMT".
function formatTimestamp(timeMs) {
  const [, day, month, year, hours, minutes] = new Date(timeMs)
    .toUTCString()
    .split(/[ :]/);
  return {
    date: `${Number(day)}-${month}-${year}`.padStart(11),
    time: `${hours}${minutes}Z`,
  };
}

function formatStation({frequencyKHz, dxCall}) {
  return `${frequencyKHz.toFixed(1).padStart(8)}  ${dxCall.padEnd(12)}`;
}

/** Formats `{spotter, frequencyKHz, dxCall, comment}` as a live spot line. */
export function formatLiveSpot(spot, timeMs) {
  const source = `DX de ${spot.spotter}:`.padEnd(16);
  const {time} = formatTimestamp(timeMs);
  return `${source}${formatStation(spot)} ${spot.comment.padEnd(30)} ${time}`;
}

/** Formats the same fields as a row of the reply to `sh/dx`. */
export function formatHistoryRow(spot, timeMs) {
  const {date, time} = formatTimestamp(timeMs);
  return `${formatStation(spot)} ${date} ${time} ${spot.comment.padEnd(28)} <${spot.spotter}>`;
}

export function formatPrompt({loginCall, nodeCall}, timeMs) {
  const {date, time} = formatTimestamp(timeMs);
  return `${loginCall} de ${nodeCall} ${date} ${time} dxspider >`;
}
