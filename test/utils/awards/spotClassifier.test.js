import {
  buildIndex,
  classifySpotText,
  createGoal,
} from '../../support/awardFixtures';

const awardIndex = buildIndex([
  {CALL: 'DL1ABC'},
  {CALL: 'K1ABC', STATE: 'CT', GRIDSQUARE: 'FN31', POTA_REF: 'US-0001'},
]);
const DXCC_GOAL = createGoal({id: 'dxcc'});
const WAS_GOAL = createGoal({id: 'was', program: 'WAS'});
const GRID_GOAL = createGoal({id: 'grid', program: 'Grid'});

function classifySpot(spotText, ...goals) {
  return classifySpotText(spotText, awardIndex, goals);
}

test('is Unknown without an index', () => {
  expect(classifySpotText('14025.0 JA1ABC', null, [DXCC_GOAL])).toEqual({
    awardStatus: 'Unknown',
    reason: null,
    neededGoalIds: [],
  });
});

test.each([
  ['14025.0 JA1ABC', 'New'],
  ['7025.0 DL2ABC', 'NeededBand'],
  ['14250.0 DL2ABC', 'Worked'],
  ['14025.0 DL2ABC/MM', 'Unknown'],
  ['13000.0 DL2ABC', 'Unknown'],
])('without a goal, %s is %s', (spotText, awardStatus) => {
  expect(classifySpot(spotText)).toEqual({
    awardStatus,
    reason: null,
    neededGoalIds: [],
  });
});

test("counts only QSOs in the goal's modes", () => {
  const goal = createGoal({modes: ['Phone']});
  expect(classifySpot('14250.0 DL2ABC', goal).awardStatus).toBe('New');
});

test('a key from another band is NeededBand for a single-band goal', () => {
  const goal = createGoal({bands: ['40m']});
  expect(classifySpot('7025.0 DL2ABC', goal).awardStatus).toBe('NeededBand');
});

test.each([{bands: ['40m']}, {modes: ['Phone']}])(
  'uses mixed DXCC for a spot outside the goal %j',
  fields => {
    const goal = createGoal({...fields, isConfirmedOnly: true});
    expect(classifySpot('14025.0 DL2ABC', goal).awardStatus).toBe('Worked');
  },
);

test('takes the strongest need and names its reason', () => {
  expect(
    classifySpot('7025.0 K1ABC US-0002 US-RI', DXCC_GOAL, WAS_GOAL),
  ).toEqual({
    awardStatus: 'New',
    reason: 'WAS: RI',
    neededGoalIds: ['dxcc', 'was'],
  });
});

test('prefers DXCC as the reason when needs are equal', () => {
  expect(classifySpot('14074.0 JA1ABC FT8 PM95', GRID_GOAL, DXCC_GOAL)).toEqual(
    {
      awardStatus: 'New',
      reason: null,
      neededGoalIds: ['dxcc', 'grid'],
    },
  );
});

test('gives no reason for a worked spot', () => {
  expect(classifySpot('14074.0 K1ABC FT8 FN31', GRID_GOAL)).toEqual({
    awardStatus: 'Worked',
    reason: null,
    neededGoalIds: [],
  });
});

test("ignores a reference that is not in the goal's list", () => {
  const goal = createGoal({program: 'Custom', references: ['US-0002']});
  expect(classifySpot('14025.0 K1ABC POTA US-0003', goal).awardStatus).toBe(
    'Unknown',
  );
});
