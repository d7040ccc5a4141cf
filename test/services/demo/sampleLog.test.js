import {buildSampleAwardIndex} from '../../../services/demo/sampleLog';
import {computeGoalProgress} from '../../../utils/awards/goalProgress';
import {classifySpotText} from '../../support/awardFixtures';

const awardIndex = buildSampleAwardIndex();

test.each([
  ['14025.0 3B9ABC', 'New'],
  ['28495.0 VP8ABC', 'New'],
  ['21074.0 ZL7ABC', 'NeededBand'],
  ['7012.5 JA1ABC', 'NeededBand'],
  ['14250.0 K1ABC', 'Worked'],
  ['18100.0 DL1ABC', 'Worked'],
  ['14080.0 VK6ABC', 'Worked'],
])('the demo spot %s is %s', (spotText, expectedStatus) => {
  expect(classifySpotText(spotText, awardIndex).awardStatus).toBe(
    expectedStatus,
  );
});

test.each([
  ['DXCC', 130],
  ['WAS', 40],
  ['Grid', 50],
])('%s has more than %d worked', (program, minCount) => {
  expect(
    computeGoalProgress(awardIndex, {program}).workedCount,
  ).toBeGreaterThan(minCount);
});
