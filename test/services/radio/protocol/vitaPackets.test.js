import {isIPv4} from 'node:net';
import * as fc from 'fast-check';
import {
  parseDiscoveryPacket,
  parseMeterPacket,
} from '../../../../services/radio/protocol/vitaPackets';
import {assertProperty} from '../../../support/properties';
import {
  buildAnnouncement,
  buildMeterDatagram,
} from '../../../support/radioPackets';

/** Generates random bytes, and `packet` with some bytes replaced or cut off. */
function generateCorruptions(packet) {
  const offset = fc.nat(packet.length - 1);
  return fc.oneof(
    fc.uint8Array({maxLength: 100, size: 'max'}),
    offset.map(length => packet.subarray(0, length)),
    fc
      .array(fc.tuple(offset, fc.nat(255)))
      .map(edits =>
        Object.assign(Uint8Array.from(packet), Object.fromEntries(edits)),
      ),
  );
}

describe('parseDiscoveryPacket', () => {
  test('reads an available radio', () => {
    expect(parseDiscoveryPacket(buildAnnouncement())).toEqual({
      nickname: 'Attic_rig',
      model: 'FLEX-6400',
      serial: '1234-5678-6400-9012',
      ip: '192.0.2.44',
      port: 4992,
      isInUse: false,
      stationNames: [],
      clientIps: [],
      isWanConnected: true,
    });
  });

  test.each([
    ['gui_client_stations=Desk\x7fPC,Console', ['Desk PC', 'Console']],
    ['inuse_ip=192.0.2.5', []],
  ])(
    'derives "in use" from %j although the status is Available',
    (text, stationNames) => {
      expect(parseDiscoveryPacket(buildAnnouncement(text))).toMatchObject({
        isInUse: true,
        stationNames,
      });
    },
  );

  test.each(['A', 'AB', 'ABC', 'ABCD'])(
    'removes the padding after the last value %s',
    nickname => {
      expect(
        parseDiscoveryPacket(buildAnnouncement(`nickname=${nickname}`))
          .nickname,
      ).toBe(nickname);
    },
  );

  test('reads a packet at an offset in a larger buffer', () => {
    const bytes = Uint8Array.from([1, 2, 3, ...buildAnnouncement()]).subarray(
      3,
    );

    expect(parseDiscoveryPacket(bytes).model).toBe('FLEX-6400');
  });

  test.each([
    'serial=',
    'model=',
    'ip=',
    'ip=192.0.2.256',
    'ip=192.0.2.010',
    'ip=host.example',
    'port=0',
    'port=65536',
    'port=x',
  ])('rejects %s', text => {
    expect(parseDiscoveryPacket(buildAnnouncement(text))).toBeNull();
  });

  test('rejects a truncated packet', () => {
    expect(
      parseDiscoveryPacket(buildAnnouncement().subarray(0, -4)),
    ).toBeNull();
  });

  test('returns null or an IPv4 address for any bytes', () => {
    assertProperty(
      fc.property(generateCorruptions(buildAnnouncement()), bytes => {
        const radio = parseDiscoveryPacket(bytes);

        expect(radio === null || isIPv4(radio.ip)).toBe(true);
      }),
      2000,
    );
  });
});

describe('parseMeterPacket', () => {
  const packet = buildMeterDatagram('0009db80800100400009c000');

  test('reads unsigned IDs and signed levels in 1/128 dBm', () => {
    expect(parseMeterPacket(packet)).toEqual([
      {meterId: 9, levelDbm: -73},
      {meterId: 0x8001, levelDbm: 0.5},
      {meterId: 9, levelDbm: -128},
    ]);
  });

  test('does not read a trailer as a sample', () => {
    const bytes = Uint8Array.from([0x3c, ...packet.subarray(1)]);

    expect(parseMeterPacket(bytes)).toHaveLength(2);
  });

  test('ignores a packet of another class', () => {
    expect(parseMeterPacket(buildAnnouncement())).toEqual([]);
  });

  test('returns only finite levels for any bytes', () => {
    assertProperty(
      fc.property(generateCorruptions(packet), bytes => {
        expect(
          parseMeterPacket(bytes).every(({levelDbm}) =>
            Number.isFinite(levelDbm),
          ),
        ).toBe(true);
      }),
      2000,
    );
  });
});
