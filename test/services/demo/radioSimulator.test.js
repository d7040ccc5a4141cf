import {DEMO_RADIO, startDemoRadio} from '../../../services/demo/demoRadio';
import {parseDiscoveryPacket} from '../../../services/radio/protocol/vitaPackets';
import {closeAfterTest} from '../../support/radioCleanup';
import {advanceTime, createRadioFixture} from '../../support/radioFixtures';

jest.useFakeTimers();

/** A subscribed client that works on the protocol text, without the app's parser. */
async function connectClient({radio, transport} = createRadioFixture()) {
  const lines = [];
  const socket = transport.net.createConnection({}, () => {});
  socket.on('data', bytes => lines.push(...bytes.toString().match(/.+/g)));

  async function readLines(durationMs) {
    await advanceTime(durationMs);
    return lines.splice(0);
  }

  function sendCommands(...commands) {
    socket.write(
      commands.map((command, index) => `C${index + 1}|${command}\n`).join(''),
    );
    return readLines();
  }

  const greeting = await readLines();
  await sendCommands('sub slice all', 'sub tx all');
  return {radio, greeting, readLines, sendCommands};
}

describe('the simulator', () => {
  test('greets with the protocol version and a handle', async () => {
    const {greeting} = await connectClient();

    expect(greeting).toEqual([
      'V1.4.0.0',
      'H5D000001',
      'M10000001|Client connected',
    ]);
  });

  test('sends nothing while idle', async () => {
    const {readLines} = await connectClient();

    expect(await readLines(60_000)).toEqual([]);
  });

  test('sends the snapshot of both slices before the reply', async () => {
    const {sendCommands} = await connectClient();

    expect(await sendCommands('sub slice all')).toEqual([
      expect.stringMatching(
        /^S5D000001\|slice 0 in_use=1 RF_frequency=14.074000 mode=USB .*index_letter=A/,
      ),
      expect.stringMatching(/^S5D000001\|slice 1 in_use=1 .*index_letter=B/),
      'R1|0|',
    ]);
  });

  test.each([
    ['ping', '0'],
    ['slice tune 0 14.075000', '0'],
    ['slice set 0 agc_threshold=40', '0'],
    ['client program Unknown', '10000002'],
    ['slice tune 0 99.000000', '5000000C'],
    ['slice tune 9 14.075000', '5000000D'],
    ['nonsense', '50000015'],
    ['slice tune', '50000016'],
    ['display pan rfgain_info 0x0', '50000029'],
    ['spot add rx_freq=14.025000', '5000002C'],
    ['display pan set 0x40000000 rfgain=40', '50000031'],
    ['slice set 0 mode=XYZ', '50000032'],
    ['slice set 0 audio_level=101', '50000033'],
    ['filt 0 2800 100', '50000056'],
    ['sub license all', '500000A3'],
  ])('answers "%s" with result %s and no status', async (command, result) => {
    const {sendCommands} = await connectClient();

    expect(await sendCommands(command)).toEqual([`R1|${result}|`]);
  });

  test('reports a tune to other clients under the handle of its sender', async () => {
    const fixture = createRadioFixture();
    const sender = await connectClient(fixture);
    const observer = await connectClient(fixture);

    await sender.sendCommands('slice t 0 14.075');

    expect(await observer.readLines()).toEqual([
      'S5D000001|slice 0 RF_frequency=14.075000',
    ]);
  });

  test('repeats the frequency of a locked slice before refusing a tune', async () => {
    const {sendCommands} = await connectClient();
    await sendCommands('slice lock 0');

    expect(await sendCommands('slice tune 0 14.075000')).toEqual([
      'S5D000001|slice 0 RF_frequency=14.074000 lock=1',
      'R1|50000068|The slice is locked',
    ]);
  });

  test('removes the slice at a band command and recreates it 250 ms later', async () => {
    const {sendCommands, readLines} = await connectClient();

    expect(await sendCommands('display pan set 0x40000000 band=40')).toEqual([
      'S5D000001|slice 0 in_use=0',
      'R1|0|',
    ]);
    expect(await readLines(250)).toEqual([
      expect.stringMatching(
        /slice 0 in_use=1 RF_frequency=7.150000 .*rxant=ANT2/,
      ),
    ]);
  });

  test('recalls the last frequency and mode of a band', async () => {
    const {sendCommands, readLines} = await connectClient();
    await sendCommands(
      'slice tune 0 14.010000',
      'slice set 0 mode=CW',
      'display pan set 0x40000000 band=40',
    );
    await readLines(250);

    await sendCommands('display pan set 0x40000000 band=20');

    expect(await readLines(250)).toEqual([
      expect.stringContaining('RF_frequency=14.010000 mode=CW'),
    ]);
  });

  test('reports the interlock cycle', async () => {
    const {sendCommands} = await connectClient();

    const lines = await sendCommands('transmit tune 1', 'transmit tune 0');

    expect(lines.join().match(/(?<= state=)\w+/g)).toEqual([
      'PTT_REQUESTED',
      'TRANSMITTING',
      'UNKEY_REQUESTED',
      'READY',
    ]);
  });

  test('announces the demo radio every second', async () => {
    const socket =
      closeAfterTest(startDemoRadio()).transport.dgram.createSocket();
    const serials = [];
    socket.on('message', bytes =>
      serials.push(parseDiscoveryPacket(bytes).serial),
    );
    socket.bind(4992);

    await advanceTime(3000);

    expect(serials).toEqual(Array(3).fill(DEMO_RADIO.serial));
  });
});

describe('FakeRadioLink', () => {
  test('rejects step N without counting pings', async () => {
    const {radio, sendCommands} = await connectClient();

    radio.rejectStep(2);

    expect(
      await sendCommands(
        'slice lock 0',
        'ping',
        'slice lock 0',
        'slice lock 0',
      ),
    ).toEqual(['R1|0|', 'R2|0|', 'R3|50000033|', 'R4|0|']);
  });

  test('keeps a pending fault when the commands are taken', async () => {
    const {radio, sendCommands} = await connectClient();
    radio.rejectStep(1);

    radio.takeCommands();

    expect(await sendCommands('slice lock 0')).toEqual(['R1|50000033|']);
  });

  test('drops a connection that it accepted while silent', async () => {
    const fixture = createRadioFixture();
    fixture.radio.setSilent(true);
    await connectClient(fixture);

    fixture.radio.dropConnection();
    await advanceTime();

    expect(fixture.radio.openSockets.size).toBe(0);
  });
});
