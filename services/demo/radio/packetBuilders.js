import {Buffer} from 'buffer';
import {
  DISCOVERY_PACKET_CLASS,
  METER_PACKET_CLASS,
  METER_UNITS_PER_DBM,
  VITA_HEADER_BYTES,
  VITA_OUI,
} from '../../radio/protocol/vitaPackets';
import {encodeSpaces} from './statusText';

const PACKET_TYPE_AND_FLAGS = 0x3850;
const DISCOVERY_STREAM_ID = 0x800;
const METER_STREAM_ID = 0x700;

function buildVitaPacket(streamId, packetClass, payload) {
  const wordCount = Math.ceil((VITA_HEADER_BYTES + payload.length) / 4);
  const packet = Buffer.alloc(wordCount * 4);
  packet.writeUInt16BE(PACKET_TYPE_AND_FLAGS, 0);
  packet.writeUInt16BE(wordCount, 2);
  packet.writeUInt32BE(streamId, 4);
  packet.writeUInt32BE(VITA_OUI, 8);
  packet.writeUInt32BE(packetClass, 12);
  packet.set(payload, VITA_HEADER_BYTES);
  return packet;
}

/** `fields` maps discovery keys to their values. */
export function buildDiscoveryPacket(fields) {
  const text = Object.entries(fields)
    .map(([key, value]) => `${key}=${encodeSpaces(String(value))}`)
    .join(' ');
  return buildVitaPacket(
    DISCOVERY_STREAM_ID,
    DISCOVERY_PACKET_CLASS,
    Buffer.from(text),
  );
}

export function buildMeterPacket(samples) {
  const payload = Buffer.alloc(samples.length * 4);
  samples.forEach(({meterId, levelDbm}, index) => {
    payload.writeUInt16BE(meterId, index * 4);
    payload.writeInt16BE(
      Math.round(levelDbm * METER_UNITS_PER_DBM),
      index * 4 + 2,
    );
  });
  return buildVitaPacket(METER_STREAM_ID, METER_PACKET_CLASS, payload);
}
