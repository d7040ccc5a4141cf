import {createSignalMeter} from '../../../services/radio/signalMeter';
import {advanceTime, createRadioFixture} from '../../support/radioFixtures';
import {buildMeterDatagram} from '../../support/radioPackets';

jest.useFakeTimers();
// Makes the meter pick the first dynamic port.
jest.spyOn(Math, 'random').mockReturnValue(0);

// Meter 24 (slice 0) is at -73 dBm, 25 (slice 1) at -128 dBm and 40 at -64 dBm.
const METER_PACKET = buildMeterDatagram('0018db800019c0000028e000');

async function connectMeter() {
  const fixture = createRadioFixture({sendPacket() {}});
  const {radio, session, transport} = fixture;
  const levelsDbm = [];
  const meter = createSignalMeter({
    session,
    onLevel: levelDbm => levelsDbm.push(levelDbm),
  });
  await session.connect(radio.identity, transport);
  radio.takeCommands();

  async function setVisible(isVisible) {
    meter.setVisible(isVisible);
    await advanceTime();
  }

  async function deliverPacket(bytes = METER_PACKET) {
    await advanceTime();
    transport.dgram.deliverPacket(49_152, bytes);
  }

  return {
    ...fixture,
    setVisible,
    deliverPacket,
    getLevelDbm: () => levelsDbm.at(-1),
  };
}

async function connectVisibleMeter() {
  const fixture = await connectMeter();
  await fixture.setVisible(true);
  return fixture;
}

test('opens no socket until it is visible', async () => {
  const {transport} = await connectMeter();

  expect(transport.dgram.countOpenSockets()).toBe(0);
});

test('registers its port once and subscribes only while visible', async () => {
  const {radio, setVisible} = await connectVisibleMeter();

  await setVisible(false);
  await setVisible(true);

  expect(radio.takeCommands()).toEqual([
    'client udpport 49152',
    'sub meter all',
    'unsub meter all',
    'sub meter all',
  ]);
});

test.each([
  ['slice 0 active=1', -73],
  ['slice 1 active=1', -128],
  ['meter 24 removed', null],
  ['meter 24.src=TX-#24.num=0#24.nam=SWR#', null],
  ['meter 40.src=SLC#40.num=0#40.nam=LEVEL#40.unit=dBm#', -64],
  ['meter 40.src=SLC#40.num=0#40.nam=AGC+#', -73],
])('after "%s" the level is %s', async (body, expectedDbm) => {
  const {radio, deliverPacket, getLevelDbm} = await connectVisibleMeter();

  radio.sendStatus(body);
  await deliverPacket();

  expect(getLevelDbm()).toBe(expectedDbm);
});

test('ignores a malformed packet', async () => {
  const {deliverPacket, getLevelDbm} = await connectVisibleMeter();
  await deliverPacket();

  await deliverPacket(METER_PACKET.subarray(0, 30));

  expect(getLevelDbm()).toBe(-73);
});

test('clears the level after 2 s without a packet', async () => {
  const {deliverPacket, getLevelDbm} = await connectVisibleMeter();
  await deliverPacket();

  await advanceTime(2000);

  expect(getLevelDbm()).toBeNull();
});

test('replaces its socket and subscribes again after a reconnect', async () => {
  const {radio, transport} = await connectVisibleMeter();

  radio.dropConnection();
  await advanceTime(1000);

  expect(radio.takeCommands().slice(-2)).toEqual([
    'client udpport 49152',
    'sub meter all',
  ]);
  expect(transport.dgram.countOpenSockets()).toBe(1);
});

test.each([
  ['the radio refuses the port', ({radio}) => radio.rejectStep(1)],
  ['the radio refuses the subscription', ({radio}) => radio.rejectStep(2)],
  [
    'the socket cannot be created',
    ({transport}) => {
      transport.dgram.createSocket = () => {
        throw new Error('operation not permitted');
      };
    },
  ],
])('leaves the session unchanged when %s', async (_, applyFault) => {
  const fixture = await connectMeter();
  const onSession = jest.fn();
  fixture.session.onSession(onSession);
  applyFault(fixture);

  await fixture.setVisible(true);
  await advanceTime(10_000);

  expect(onSession).not.toHaveBeenCalled();
});
