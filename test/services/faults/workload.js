import {tuneToSpot} from '../../../services/spots/spotTuner';
import {RADIO_BANDS} from '../../../utils/bands';
import {formatMegahertz} from '../../../utils/formatting';
import {RADIO_MODES} from '../../../utils/modes';
import {getSpotTuning} from '../../../utils/spots/spotTuning';
import {createQso} from '../../support/awardFixtures';
import {buildMacro} from '../../support/macroSteps';
import {buildSpotLine} from '../../support/spotFixtures';

export const KEYING_COMMAND = 'transmit tune 1';

// A band change selects the successor slice unless the radio has done so.
const BAND_KEYS = ['band', 'active'];
// The keys under which the command audit allows the commands of a step.
const KEY_BUILDERS = {
  frequency: frequencyHz => [
    ...BAND_KEYS,
    'mode',
    formatMegahertz(frequencyHz),
  ],
  mode: () => ['mode'],
  filter: () => ['filt'],
  rit: offsetHz => [`rit_freq=${offsetHz}`, 'rit_on'],
  afGain: level => [`audio_level=${level}`],
  wait: () => [],
  raw: command => [command],
};

/** Performs random actions of the user, the desktop client and the servers. */
export function createWorkload(app, network, {drawInteger, drawItem}) {
  const {session, deck, queue, logbook} = app;
  const {radio, cluster, wavelog, commandAudit} = network;
  const sentSpotKeys = new Set();
  const drawFrequencyHz = () =>
    drawItem(RADIO_BANDS).lowHz + drawInteger(500) * 100;

  // A request that is made without a connection allows nothing.
  function allowCommands(...keys) {
    if (session.getSession().state === 'Connected') {
      commandAudit.allowCommands(keys);
    }
  }

  function allowSteps(...stepEntries) {
    allowCommands(
      ...stepEntries.flatMap(([kind, value]) => KEY_BUILDERS[kind](value)),
    );
  }

  function drawStep() {
    return drawItem([
      ['frequency', drawFrequencyHz()],
      ['mode', drawItem(RADIO_MODES)],
      ['filter', 50 + drawInteger(3000)],
      ['rit', drawInteger(10_000)],
      ['afGain', drawInteger(101)],
      ['wait', drawInteger(1000)],
    ]);
  }

  function turnKnob() {
    const gesture = deck.beginTuning();
    for (let count = drawInteger(4); count >= 0; count--) {
      if (gesture?.applyDetents(1, 10) === 'tuned') {
        const slice = session.getConnection().controller.getSelectedSlice();
        allowCommands(formatMegahertz(slice.frequencyHz));
      }
    }
    gesture?.endGesture();
  }

  function touchControl() {
    const value = drawInteger(101);
    const [keys, applyTouch] = drawItem([
      [BAND_KEYS, () => deck.selectBand(drawItem(RADIO_BANDS).name)],
      [['mode'], () => deck.setControl('mode', drawItem(RADIO_MODES))],
      [['filt'], () => deck.setFilterWidth(500 + value)],
      [KEY_BUILDERS.rit(value), () => deck.setOffset('rit', value)],
      [KEY_BUILDERS.afGain(value), () => deck.setControl('afGain', value)],
    ]);
    allowCommands(...keys);
    applyTouch();
  }

  function selectSlice() {
    const {slices} = session.getConnection().model.getView();
    allowCommands('active');
    deck.selectSlice(drawItem(slices)?.id);
  }

  function runSafeMacro() {
    const steps = Array.from({length: 1 + drawInteger(4)}, drawStep);
    queue.runMacro(buildMacro(steps), {isConfirmed: drawItem([true, false])});
    allowSteps(...steps);
  }

  // Tries the Run button, or holds for a time that may be too short.
  function runKeyingMacro() {
    const steps = [
      ['raw', KEYING_COMMAND],
      drawStep(),
      ['raw', 'transmit tune 0'],
    ];
    const macro = buildMacro(steps);
    queue.markDryRunViewed(macro);
    if (drawInteger(4) === 0) {
      queue.runMacro(macro, {isConfirmed: true});
      return;
    }
    let releaseTimer = null;
    queue.startHold(macro, isQueued => {
      clearTimeout(releaseTimer);
      allowSteps(...(isQueued ? steps : []));
    });
    releaseTimer = setTimeout(queue.releaseHold, 1400 + drawInteger(600));
  }

  function cancelMacro() {
    queue.cancelItem(drawItem(app.state.items.slice(-3))?.id);
  }

  function sendSpot() {
    const dxCall = `K${drawInteger(10)}${drawItem([...'ABCDEF'])}X`;
    const frequencyHz = drawFrequencyHz();
    sentSpotKeys.add(`${dxCall} ${frequencyHz}`);
    cluster.sendLine(buildSpotLine({dxCall, frequencyKHz: frequencyHz / 1000}));
    return {dxCall, frequencyHz};
  }

  async function tapSpot() {
    const spot = drawItem(app.state.spots);
    if (spot) {
      allowSteps(['frequency', getSpotTuning(spot).frequencyHz]);
      allowCommands('rit_on');
      await tuneToSpot(session, spot);
    }
  }

  function changeSliceAtDesktop() {
    const frequencyText = formatMegahertz(drawFrequencyHz());
    radio.runDesktopCommand(
      drawItem([
        `slice tune ${drawInteger(2)} ${frequencyText}`,
        `slice set ${drawInteger(2)} audio_level=${drawInteger(101)}`,
        `slice set ${drawInteger(2)} mode=${drawItem(RADIO_MODES)}`,
      ]),
    );
  }

  function transmitAtDesktop() {
    radio.setTransmitting(true);
    setTimeout(() => radio.setTransmitting(false), drawInteger(500));
  }

  const actions = [
    turnKnob,
    turnKnob,
    touchControl,
    touchControl,
    selectSlice,
    runSafeMacro,
    runKeyingMacro,
    cancelMacro,
    sendSpot,
    sendSpot,
    tapSpot,
    changeSliceAtDesktop,
    transmitAtDesktop,
  ];

  async function performAction() {
    try {
      await drawItem(actions)();
    } catch (error) {
      app.reportError(error);
    }
  }

  async function runActions(durationMs) {
    const endMs = Date.now() + durationMs;
    while (Date.now() < endMs) {
      performAction();
      await network.advanceTime(drawInteger(400));
    }
  }

  function startDownload() {
    // Wavelog merges QSOs whose fields are equal.
    wavelog.qsos.push(createQso({POTA_REF: `CA-${wavelog.qsos.length}`}));
    logbook.rebuildIndex();
  }

  return {sentSpotKeys, runActions, sendSpot, startDownload};
}
