// The bodies of the status lines that the simulator sends.
import {ENCODED_SPACE} from '../../radio/protocol/radioLine';
import {formatHexId, formatSliceField} from '../../radio/protocol/sliceFields';

const FIRST_LEVEL_METER_ID = 24;

export function encodeSpaces(text) {
  return text.replaceAll(' ', ENCODED_SPACE);
}

function formatFields(properties) {
  return Object.entries(properties)
    .map(([property, value]) => formatSliceField(property, value))
    .join(' ');
}

export function formatSliceUpdate(index, patch) {
  return `slice ${index} ${formatFields(patch)}`;
}

export function formatSliceStatus({index, ...properties}) {
  return `slice ${index} in_use=1 ${formatFields(properties)}`;
}

export function formatStationStatus({handle, clientId, name}) {
  return `client ${formatHexId(handle)} connected local_ptt=1 client_id=${clientId} program=Simulator station=${encodeSpaces(name)}`;
}

export function formatPanadapterStatus({id, band, rfGainDb}) {
  return `display pan ${formatHexId(id)} rfgain=${rfGainDb} band=${band} xvtr=`;
}

export function formatInterlockStatus(interlockState, stationHandle = 0) {
  const transmitterHandle = interlockState === 'READY' ? 0 : stationHandle;
  return `interlock tx_client_handle=${formatHexId(transmitterHandle)} state=${interlockState} reason= source= tx_allowed=1 amplifier= `;
}

export function getLevelMeterId(slice) {
  return FIRST_LEVEL_METER_ID + slice.index;
}

export function formatMeterStatus(slice) {
  const fields = [
    'src=SLC',
    `num=${slice.index}`,
    'nam=LEVEL',
    'unit=dBm',
    'fps=10',
  ];
  const meterId = getLevelMeterId(slice);
  return `meter ${fields.map(field => `${meterId}.${field}#`).join('')}`;
}
