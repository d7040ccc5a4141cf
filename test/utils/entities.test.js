import {BIGCTY} from '@ham2k/lib-country-files';
import {oneof, property, string, stringMatching} from 'fast-check';
import {findEntity, listCurrentEntities} from '../../utils/entities';
import {assertProperty} from '../support/properties';

describe('findEntity', () => {
  test('returns the ADIF code and the name', () => {
    expect(findEntity('JA1ABC')).toEqual({dxccCode: 339, name: 'Japan'});
  });

  test.each([
    [' dl1abc ', 'Germany'],
    ['W3ABC-#', 'United States'],
    ['K1ABC/KH6', 'Hawaii'],
    ['KH6/K1ABC', 'Hawaii'],
    ['VP2E/G4ABC/P', 'Anguilla'],
    ['MM/DL1ABC', 'Scotland'],
    ['UA3ABC/9', 'Asiatic Russia'],
    ['UA9ABC/3', 'European Russia'],
    ['EA1ABC/8', 'Canary Islands'],
    ['KH6ABC/4', 'United States'],
    ['KG6ABC/4', 'United States'],
    ['DL1ABC/70', 'Germany'],
    ['KG4AB', 'Guantanamo Bay'],
    ['KG4AB/P', 'Guantanamo Bay'],
    ['KG4ABC', 'United States'],
    ['DL1ABC/YOTA', 'Germany'],
    ['DL1ABC/FF', 'Germany'],
    ['IT9ABC', 'Italy'],
    ['4U1VIC', 'Austria'],
    ['TA1ABC', 'Turkey'],
    ['TA4ABC', 'Turkey'],
  ])('resolves %j to %s', (callsign, expectedName) => {
    expect(findEntity(callsign).name).toBe(expectedName);
  });

  test('prefers a portable prefix to an exact entry for the home call', () => {
    const homeCall = Object.keys(BIGCTY.exact).find(call =>
      /^W\d[A-Z]{3}$/.test(call),
    );
    expect(findEntity(`ZL7/${homeCall}`).name).toBe('Chatham Islands');
  });

  test.each(['K1ABC/MM', 'K1ABC/AM', 'K1ABC/MM/QRP', 'Q1ABC', 'HELLO', ''])(
    'returns null for %j',
    callsign => {
      expect(findEntity(callsign)).toBeNull();
    },
  );

  test('returns null or a current entity for any text', () => {
    const expectedResults = [null, ...listCurrentEntities()];
    assertProperty(
      property(oneof(string(), stringMatching(/^[A-Z0-9/]{3,12}$/)), text => {
        expect(expectedResults).toContain(findEntity(text));
      }),
    );
  });
});

test('listCurrentEntities returns 340 entities with distinct names', () => {
  const names = listCurrentEntities().map(entity => entity.name);
  expect([names.length, new Set(names).size]).toEqual([340, 340]);
});
