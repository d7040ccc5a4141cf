import {screen} from '@testing-library/react-native';
import {createGoalRecords} from '../../support/app/records';
import {renderApp} from '../../support/app/renderApp';
import {
  fillField,
  getControl,
  queryControl,
  tapControls,
} from '../../support/app/userActions';

const DXCC_GOAL = {name: 'Mixed', program: 'DXCC'};

async function renderAwards(...goals) {
  const app = await renderApp({
    records: createGoalRecords(...goals),
    statusByCall: {K1ABC: 'Worked', DL1ABC: 'Worked'},
  });
  await tapControls('Settings', 'Spots tab', 'Awards');
  return app;
}

test('a new goal shows its progress from the logbook', async () => {
  await renderAwards();

  await tapControls('New goal', '40 m', 'CW');
  fillField('Name', 'Low band');
  await tapControls('Save');

  expect(getControl(/Low band/)).toHaveTextContent(
    'Low band2 of 340DXCC · 40 m · CW2 confirmed',
  );
});

test('accepts a reference list in any separator and letter case', async () => {
  await renderAwards();

  await tapControls('New goal', 'Reference list');
  fillField('Name', 'Parks');
  fillField('References', 'us-0001;US-0002\r\n eu-005, us-0001');
  await tapControls('Save');

  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
});

test('refuses a goal without a name or references', async () => {
  await renderAwards();

  await tapControls('New goal', 'Reference list', 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter at least one reference/)).toBeOnTheScreen();
});

test('the detail view shows counts per band and what is still needed', async () => {
  await renderAwards(DXCC_GOAL);

  await tapControls(/Mixed/);

  expect(
    screen.getByLabelText('20 m: 2 worked, 2 confirmed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('338 to go')).toBeOnTheScreen();
  expect(screen.getByText('Afghanistan')).toBeOnTheScreen();
});

test('edits a goal', async () => {
  await renderAwards(DXCC_GOAL);

  await tapControls(/Mixed/, 'Edit goal', 'WAS', 'Save');

  expect(screen.getByText('0 of 50')).toBeOnTheScreen();
});

test('deletes a goal and returns to Awards', async () => {
  await renderAwards(DXCC_GOAL);

  await tapControls(/Mixed/, 'Edit goal', 'Delete goal', 'Delete');

  expect(screen.getByText('No award goals yet')).toBeOnTheScreen();
});

test('"needed on the air now" opens exactly those spots', async () => {
  const {sendSpots} = await renderAwards(DXCC_GOAL);
  await sendSpots({dxCall: 'K1ABC'}, {dxCall: '3B9ABC'});

  await tapControls('1 needed on the air now');

  expect(getControl(/^3B9ABC/)).toBeOnTheScreen();
  expect(queryControl(/^K1ABC/)).toBeNull();
});

test('a spot that WAS needs names its state', async () => {
  const {sendSpots} = await renderAwards(DXCC_GOAL, {
    name: 'States',
    program: 'WAS',
  });
  await sendSpots({dxCall: 'K1ABC', comment: 'POTA US-0002 US-RI'});

  await tapControls('1 needed on the air now');

  expect(getControl(/^K1ABC/)).toHaveTextContent(/New.*WAS: RI/);
});

test('"Fetch new QSOs" updates the progress', async () => {
  const {logbook} = await renderAwards(DXCC_GOAL);
  logbook.qsos.push({CALL: 'JA1ABC', DXCC: '339', BAND: '20m', MODE: 'CW'});

  await tapControls('Fetch new QSOs');

  expect(screen.getByText('3 of 340')).toBeOnTheScreen();
});
