import {turnKnob} from '../../support/app/gestures';
import {
  createLayoutRecords,
  createMacroRecords,
} from '../../support/app/records';
import {FEED_RECORDS, renderConnectedApp} from '../../support/app/renderApp';
import {advanceTime} from '../../support/app/userActions';

const mockRenderedTypes = new Set();

// Wraps each tile in a Profiler, which reports any render inside it.
jest.mock('../../../screens/deck/tiles', () => {
  const {Profiler} = require('react');
  const {TILE_COMPONENTS} = jest.requireActual('../../../screens/deck/tiles');
  const entries = Object.entries(TILE_COMPONENTS).map(([type, Tile]) => [
    type,
    props => (
      <Profiler id={type} onRender={() => mockRenderedTypes.add(type)}>
        <Tile {...props} />
      </Profiler>
    ),
  ]);
  return {TILE_COMPONENTS: Object.fromEntries(entries)};
});

async function renderDeck(...extraTypes) {
  const app = await renderConnectedApp({
    records: {
      ...createLayoutRecords('noise', 'macros', 'spots', ...extraTypes),
      ...createMacroRecords({Quiet: [['afGain', 5]]}),
      ...FEED_RECORDS,
    },
  });
  mockRenderedTypes.clear();
  return app;
}

test('a detent renders only the VFO tile', async () => {
  await renderDeck();

  await turnKnob(1);

  expect([...mockRenderedTypes]).toEqual(['vfo']);
});

test('a meter packet renders only the Signal tile', async () => {
  await renderDeck('signal');

  await advanceTime(200);

  expect([...mockRenderedTypes]).toEqual(['signal']);
});

test('a spot renders only the Spots tile', async () => {
  const {sendSpots} = await renderDeck();

  await sendSpots({dxCall: 'K1ABC'});

  expect([...mockRenderedTypes]).toEqual(['spots']);
});

test('pings and discovery packets render no tile', async () => {
  await renderDeck();

  await advanceTime(3000);

  expect([...mockRenderedTypes]).toEqual([]);
});
