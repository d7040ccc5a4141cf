import {goalSchema} from '../../../utils/awards/goals';
import {createGoal} from '../../support/awardFixtures';

test('trims the name', () => {
  expect(goalSchema.parse(createGoal({name: ' 5BDXCC '})).name).toBe('5BDXCC');
});

test.each([
  [{name: '  '}, 'name'],
  [{name: 'x'.repeat(41)}, 'name'],
  [{program: 'WAZ'}, 'program'],
  [{bands: ['11m']}, 'bands'],
  [{modes: ['FT8']}, 'modes'],
  [{program: 'Custom', references: []}, 'references'],
])('rejects %j at %s', (fields, expectedField) => {
  const {error} = goalSchema.safeParse(createGoal(fields));
  expect(error.issues.map(issue => issue.path[0])).toEqual([expectedField]);
});
