import {screen} from '@testing-library/react-native';
import {reloadAppAsync} from 'expo';
import {renderConnectedApp} from '../support/app/renderApp';
import {tapControls} from '../support/app/userActions';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
}));
jest.mock('../../screens/macros/MacroList', () => () => {
  throw new Error('render failed');
});

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  const app = await renderConnectedApp();
  await tapControls('Macros tab');
  return app;
}

test('a render error offers a restart', async () => {
  await renderCrashedApp();
  expect(screen.getByText('render failed')).toBeOnTheScreen();

  await tapControls('Restart');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a render error closes the connection to the radio', async () => {
  const {radio} = await renderCrashedApp();

  expect(radio.openSockets.size).toBe(0);
});
