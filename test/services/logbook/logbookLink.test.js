import * as fc from 'fast-check';
import {
  logbookLinkSchema,
  parseApiKey,
  parseLogbookUrl,
} from '../../../services/logbook/logbookLink';
import {assertProperty} from '../../support/properties';

describe('parseLogbookUrl', () => {
  test.each([
    [' HTTPS://Log.Example/Wl// ', 'https://log.example/Wl'],
    ['log.example:8443', 'https://log.example:8443'],
    [
      'https://log.example/wl/index.php/api/qso?a=1#b',
      'https://log.example/wl',
    ],
    ['https://log.example/dashboard', 'https://log.example'],
    ['https://api.example/apiary', 'https://api.example/apiary'],
  ])('reads %j as %s', (text, baseUrl) => {
    expect(parseLogbookUrl(text)).toEqual({baseUrl});
  });

  test.each([
    [' ', /^Enter/],
    ['HTTP://log.example', /unencrypted.*ADIF/],
    ['ftp://log.example', /not a web address/],
    ['https://', /not a web address/],
    ['my log', /not a web address/],
    ['https://user:secret@log.example', /not a web address/],
  ])('rejects %j', (text, expectedMessage) => {
    expect(parseLogbookUrl(text).error).toMatch(expectedMessage);
  });

  test('gives an error or an HTTPS address that parses to itself', () => {
    const texts = fc.oneof(fc.string(), fc.webUrl({withQueryParameters: true}));
    assertProperty(
      fc.property(texts, text => {
        const {baseUrl, error} = parseLogbookUrl(text);
        fc.pre(error === undefined);
        expect(baseUrl).toMatch(/^https:\/\//);
        expect(parseLogbookUrl(baseUrl)).toEqual({baseUrl});
      }),
    );
  });
});

describe('parseApiKey', () => {
  test.each([
    [' wl0123abc\n', 'wl0123abc'],
    ['Wl2_0123ABC', 'wl2_0123abc'],
    ['CustomKey', 'CustomKey'],
  ])('reads %j as %s', (text, apiKey) => {
    expect(parseApiKey(text)).toEqual({apiKey});
  });

  test('gives an error or a key that is safe in a URL and a header', () => {
    assertProperty(
      fc.property(fc.string(), text => {
        const {apiKey, error} = parseApiKey(text);
        expect(error ?? apiKey).toMatch(/API key|^[\w-]+$/);
      }),
    );
  });
});

describe('logbookLinkSchema', () => {
  const link = {
    baseUrl: 'https://log.example',
    stationIds: [1],
    lastTestOk: true,
  };

  test('removes the API key', () => {
    expect(logbookLinkSchema.parse({...link, apiKey: 'wl0123'})).toEqual({
      ...link,
      stations: [],
    });
  });

  test.each([{baseUrl: 'http://log.example'}, {stationIds: []}])(
    'rejects %j',
    fields => {
      expect(logbookLinkSchema.safeParse({...link, ...fields}).success).toBe(
        false,
      );
    },
  );
});
