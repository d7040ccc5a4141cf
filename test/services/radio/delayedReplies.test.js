import {advanceTime, connectRadioFixture} from '../../support/radioFixtures';

beforeEach(() => jest.useFakeTimers());

/** Holds the radio's output; the returned function delivers it as one chunk. */
function holdOutput({openSockets: [socket]}) {
  const writeSpy = jest.spyOn(socket, 'write').mockImplementation(() => {});
  return () => {
    const text = writeSpy.mock.calls.join('');
    writeSpy.mockRestore();
    socket.write(text);
    return advanceTime();
  };
}

test("another client's status wins when it follows the reply in one chunk", async () => {
  const {radio, controls, getSlice} = await connectRadioFixture();
  const releaseOutput = holdOutput(radio);
  controls.tuneTo({frequencyHz: 14_025_000});
  await advanceTime();
  radio.runDesktopCommand('slice tune 0 14.200000');
  await releaseOutput();
  expect(getSlice().frequencyHz).toBe(14_200_000);
});

test('shows a tune that reached the successor of a timed-out band change', async () => {
  const {radio, controls, getSlice} = await connectRadioFixture();
  const releaseOutput = holdOutput(radio);
  controls.selectBand('40m');
  await advanceTime(2000);
  controls.tuneTo({frequencyHz: 14_025_000});
  await advanceTime();
  await releaseOutput();
  const radioSlice = radio.state.slices.find(({letter}) => letter === 'A');
  expect(getSlice().frequencyHz).toBe(radioSlice.frequencyHz);
});

test('the simulator has one active slice after a selection during a band change', async () => {
  const {radio} = await connectRadioFixture();
  radio.runDesktopCommand('display pan set 0x40000000 band=40');
  radio.runDesktopCommand('slice set 1 active=1');
  await advanceTime(1000);
  expect(radio.state.slices.filter(({isActive}) => isActive)).toHaveLength(1);
});
