import {
  createMacroQueue,
  HOLD_DURATION_MS,
} from '../../services/macros/macroQueue';
import {buildMacro} from './macroSteps';
import {advanceTime, createRadioFixture} from './radioFixtures';

/** Resolves a connected radio fixture with a macro queue. Requires fake timers. */
export async function connectQueueFixture(radioOptions) {
  const fixture = createRadioFixture(radioOptions);
  const {radio, session, transport} = fixture;
  const queueState = {items: [], isKeyed: false};
  const onTransmitAlert = jest.fn();
  const queue = createMacroQueue({
    session,
    onChange: patch => Object.assign(queueState, patch),
    onTransmitAlert,
  });
  session.connect(radio.identity, transport);
  await advanceTime();
  radio.takeCommands();

  async function runSteps(stepEntries, options) {
    queue.runMacro(buildMacro(stepEntries), options);
    await advanceTime();
  }

  async function runGuardedSteps(stepEntries) {
    const macro = buildMacro(stepEntries);
    queue.markDryRunViewed(macro);
    queue.startHold(macro, () => {});
    await advanceTime(HOLD_DURATION_MS);
  }

  async function cancelItem(itemIndex = 0) {
    queue.cancelItem(queueState.items[itemIndex].id);
    await advanceTime();
  }

  async function setTransmitting(isTransmitting) {
    radio.setTransmitting(isTransmitting);
    await advanceTime();
  }

  return {
    ...fixture,
    queue,
    queueState,
    onTransmitAlert,
    runSteps,
    runGuardedSteps,
    cancelItem,
    setTransmitting,
    listStates: () => queueState.items.map(({state}) => state),
  };
}
