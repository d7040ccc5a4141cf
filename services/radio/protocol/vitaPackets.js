import {parsePort} from '../../../utils/addresses';
import {decodeSpaces, parseTokens} from './radioLine';

/** The TCP port for commands and the UDP port for discovery. */
export const RADIO_PORT = 4992;

export const VITA_HEADER_BYTES = 28;
export const VITA_OUI = 0x001c2d;
export const DISCOVERY_PACKET_CLASS = 0x534cffff;
export const METER_PACKET_CLASS = 0x534c8002;
export const METER_UNITS_PER_DBM = 128;
const TRAILER_FLAG = 0x04;
const WORD_BYTES = 4;
const OCTET_PATTERN = /^(0|[1-9]\d{0,2})$/;

/** Whether `text` is in the dotted-decimal form that a radio announces. */
export function isIpv4Address(text = '') {
  const octets = text.split('.');
  return (
    octets.length === 4 &&
    octets.every(octet => OCTET_PATTERN.test(octet) && Number(octet) <= 255)
  );
}

function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns the payload of a complete VITA-49 packet of `packetClass`, or null. */
function extractPayload(bytes, packetClass) {
  if (bytes.length < VITA_HEADER_BYTES) {
    return null;
  }
  const header = createDataView(bytes);
  const packetBytes = header.getUint16(2) * WORD_BYTES;
  const payloadEnd = packetBytes - (bytes[0] & TRAILER_FLAG ? WORD_BYTES : 0);
  const isValid =
    header.getUint32(8) === VITA_OUI &&
    header.getUint32(12) === packetClass &&
    payloadEnd >= VITA_HEADER_BYTES &&
    packetBytes <= bytes.length;
  return isValid ? bytes.subarray(VITA_HEADER_BYTES, payloadEnd) : null;
}

function splitList(value = '') {
  return decodeSpaces(value).split(',').filter(Boolean);
}

/** Returns the radio that a UDP datagram announces, or null. */
export function parseDiscoveryPacket(bytes) {
  const payload = extractPayload(bytes, DISCOVERY_PACKET_CLASS);
  if (!payload) {
    return null;
  }
  const {fields} = parseTokens(
    new TextDecoder().decode(payload).split(/[ \0]/),
  );
  const port = parsePort(fields.port ?? RADIO_PORT);
  if (!fields.serial || !fields.model || !isIpv4Address(fields.ip) || !port) {
    return null;
  }
  const stationNames = splitList(fields.gui_client_stations);
  const clientIps = splitList(fields.gui_client_ips || fields.inuse_ip);
  return {
    nickname: decodeSpaces(fields.nickname ?? ''),
    model: fields.model,
    serial: fields.serial,
    ip: fields.ip,
    port,
    // `status` stays "Available" while one of the two station slots is free.
    isInUse: stationNames.length > 0 || clientIps.length > 0,
    stationNames,
    clientIps,
    isWanConnected: fields.wan_connected ? fields.wan_connected === '1' : null,
  };
}

/** Returns the `{meterId, levelDbm}` samples of a datagram; none if malformed. */
export function parseMeterPacket(bytes) {
  const payload = extractPayload(bytes, METER_PACKET_CLASS);
  if (!payload) {
    return [];
  }
  const view = createDataView(payload);
  const samples = [];
  for (let offset = 0; offset < payload.length; offset += WORD_BYTES) {
    samples.push({
      meterId: view.getUint16(offset),
      levelDbm: view.getInt16(offset + 2) / METER_UNITS_PER_DBM,
    });
  }
  return samples;
}
