import {findSameRadio, getRadioName, mergeRadioLists} from '../../utils/radios';

function createRadio(name, fields) {
  return {nickname: name, serial: name, ip: '192.0.2.1', port: 4992, ...fields};
}

test.each([
  [{nickname: 'Attic_rig', model: 'FLEX-6400'}, 'Attic rig'],
  [{nickname: '', model: 'FLEX-6400'}, 'FLEX-6400'],
  [{ip: '192.0.2.1'}, '192.0.2.1'],
])('names %j "%s"', (radio, expectedName) => {
  expect(getRadioName(radio)).toBe(expectedName);
});

test('identifies a radio without a serial by its address', () => {
  const radios = [createRadio(''), createRadio('', {ip: '192.0.2.2'})];

  expect(findSameRadio(radios, {ip: '192.0.2.2', port: 4992})).toBe(radios[1]);
});

test('lists a saved radio once, at its discovered address', () => {
  expect(
    mergeRadioLists(
      [createRadio('A', {favorite: true})],
      [createRadio('A', {ip: '192.0.2.9'})],
    ),
  ).toMatchObject([{ip: '192.0.2.9', favorite: true, isDiscovered: true}]);
});

test('orders favorites, then discovered radios by name, then saved ones', () => {
  const radios = mergeRadioLists(
    [createRadio('A', {favorite: false}), createRadio('Z', {favorite: true})],
    [createRadio('C'), createRadio('B')],
  );

  expect(radios.map(getRadioName)).toEqual(['Z', 'B', 'C', 'A']);
});
