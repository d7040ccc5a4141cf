import {connectRadioFixture} from '../../support/radioFixtures';

jest.useFakeTimers();

test('has the slices when the session becomes Connected', async () => {
  const {getSlice} = await connectRadioFixture();

  expect(getSlice()).toMatchObject({letter: 'A', frequencyHz: 14_074_000});
});
