import {
  computeGoalDetails,
  computeGoalProgress,
} from '../../../utils/awards/goalProgress';
import {buildIndex, createGoal} from '../../support/awardFixtures';

const DELETED_ENTITY_CODE = '229';
const awardIndex = buildIndex([
  {CALL: 'DL1ABC', GRIDSQUARE: 'JO62', QSL_RCVD: 'Y'},
  {CALL: 'DL2ABC', BAND: '40m', MODE: 'SSB'},
  {CALL: 'K1ABC', BAND: '40m', MODE: 'FT8', STATE: 'AL', POTA_REF: 'US-0001'},
  {CALL: 'XE1ABC', BAND: '2m', MODE: 'FM', PROP_MODE: 'SAT'},
  {CALL: 'Y22ABC', DXCC: DELETED_ENTITY_CODE},
]);

describe('computeGoalProgress', () => {
  test.each([
    [{program: 'DXCC'}, 3, 1, 340],
    [{program: 'DXCC', bands: ['40m']}, 2, 0, 340],
    [{program: 'DXCC', bands: ['40m', '20m']}, 2, 1, 340],
    [{program: 'DXCC', modes: ['Phone']}, 2, 0, 340],
    [{program: 'DXCC', bands: ['40m'], modes: ['CW']}, 0, 0, 340],
    [{program: 'dxcc', bands: ['40M'], modes: ['phone', 'ft8']}, 2, 0, 340],
    [{program: 'WAS'}, 1, 0, 50],
    [{program: 'Grid'}, 1, 1, null],
    [{program: 'Custom', references: ['US-0001', 'US-0002']}, 1, 0, 2],
  ])(
    '%j has %d worked and %d confirmed of %p',
    (goal, workedCount, confirmedCount, totalCount) => {
      expect(computeGoalProgress(awardIndex, goal)).toEqual({
        workedCount,
        confirmedCount,
        totalCount,
      });
    },
  );

  test('a satellite QSO does not count for DXCC on its band', () => {
    const goal = createGoal({bands: ['2m']});
    expect(computeGoalProgress(awardIndex, goal).workedCount).toBe(0);
  });

  test('throws for an unknown program', () => {
    expect(() => computeGoalProgress(awardIndex, {program: 'WAZ'})).toThrow(
      'received WAZ',
    );
  });
});

describe('computeGoalDetails', () => {
  const computeDetails = fields =>
    computeGoalDetails(awardIndex, createGoal(fields));

  test('counts each worked band of a goal with all bands', () => {
    expect(computeDetails().bandCounts).toEqual([
      {band: '40m', workedCount: 2, confirmedCount: 0},
      {band: '20m', workedCount: 1, confirmedCount: 1},
    ]);
  });

  test('includes a selected band without QSOs', () => {
    expect(computeDetails({bands: ['6m']}).bandCounts).toEqual([
      {band: '6m', workedCount: 0, confirmedCount: 0},
    ]);
  });

  test('lists the unworked items by label', () => {
    expect(computeDetails({program: 'WAS'}).neededItems.slice(0, 2)).toEqual([
      {key: 'AK', label: 'Alaska'},
      {key: 'AZ', label: 'Arizona'},
    ]);
  });

  test('lists an unconfirmed item when the goal counts confirmed QSOs', () => {
    const {neededItems} = computeDetails({
      program: 'WAS',
      isConfirmedOnly: true,
    });
    expect(neededItems).toContainEqual({key: 'AL', label: 'Alabama'});
  });

  test('has no list of needed grids', () => {
    expect(computeDetails({program: 'Grid'}).neededItems).toBeNull();
  });
});
