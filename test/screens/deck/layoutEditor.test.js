import {screen} from '@testing-library/react-native';
import {dragThrough} from '../../support/app/gestures';
import {renderConnectedApp} from '../../support/app/renderApp';
import {
  getControl,
  queryControl,
  runScreenReaderAction,
  tapControls,
} from '../../support/app/userActions';

async function renderEditor() {
  const app = await renderConnectedApp();
  await tapControls('Edit layout');
  return app;
}

test('saved additions and removals survive a restart', async () => {
  const {restartApp} = await renderEditor();

  await tapControls('Remove Mode', 'Add tile', /^Noise/, 'Save');
  await restartApp();
  await tapControls(/^Connect to Shack/);

  expect(getControl(/^NR/)).toBeOnTheScreen();
  expect(queryControl('USB')).toBeNull();
});

test('Cancel discards the edits after a confirmation', async () => {
  await renderEditor();

  await tapControls('Remove Mode', 'Cancel', 'Discard');

  expect(getControl('USB')).toBeOnTheScreen();
});

test('dragging a handle onto another tile takes its position', async () => {
  await renderEditor();

  await dragThrough('move-band', [
    {x: 0, y: 0},
    {x: 0, y: -150},
  ]);

  expect(getControl('Move Band, position 1 of 6')).toBeOnTheScreen();
});

test('a screen reader moves a tile', async () => {
  await renderEditor();

  await runScreenReaderAction(/^Move Band/, 'moveLater');

  expect(getControl('Move Band, position 3 of 6')).toBeOnTheScreen();
});

test('a narrowed tile grows in height to keep its keys usable', async () => {
  await renderEditor();

  await tapControls('Resize Mode', 'Narrower', 'Narrower');

  expect(screen.getByText('Height: 4 rows')).toBeOnTheScreen();
  expect(getControl('Narrower')).toBeDisabled();
});

test('editing sends nothing to the radio', async () => {
  const {radio} = await renderEditor();

  await tapControls('Resize Band', 'Taller', 'Done', 'Remove Filter', 'Save');

  expect(radio.receivedCommands).toEqual([]);
});
