import {
  parseRadioInfo,
  parseRadioLine,
  parseRfGainStepsDb,
} from '../../../../services/radio/protocol/radioLine';

test.each([
  ['V1.4.0.0', {type: 'version', version: '1.4.0.0'}],
  ['H0A11CE00', {type: 'handle', handle: 0xa11ce00}],
  ['R7|0|', {type: 'reply', sequence: 7, result: 0, reply: ''}],
  ['R7|0', {type: 'reply', sequence: 7, result: 0, reply: ''}],
  ['R7|0|12|debug text', {type: 'reply', sequence: 7, result: 0, reply: '12'}],
  [
    'R4294967295|50000068|Locked -- unlock',
    {
      type: 'reply',
      sequence: 4_294_967_295,
      result: 0x50000068,
      reply: 'Locked -- unlock',
    },
  ],
  [
    'M10000001|New client',
    {type: 'message', code: 0x10000001, text: 'New client'},
  ],
  [
    'SA11CE00|slice 0 nr=1',
    {
      type: 'status',
      handle: 0xa11ce00,
      words: ['slice', '0'],
      fields: {nr: '1'},
    },
  ],
])('parses %s', (line, expectedLine) => {
  expect(parseRadioLine(line)).toEqual(expectedLine);
});

test.each([
  [
    'display pan 0x40000000 rfgain=8',
    ['display', 'pan', '0x40000000'],
    {rfgain: '8'},
  ],
  ['meter 31 removed', ['meter', '31', 'removed'], {}],
  [
    'interlock reason=  state=READY ',
    ['interlock'],
    {reason: '', state: 'READY'},
  ],
  ['dvk id=1 name="CQ state=x"', ['dvk'], {id: '1', name: 'CQ state=x'}],
  [
    'profile mic current=Desk mic 2',
    ['profile', 'mic'],
    {current: 'Desk mic 2'},
  ],
  [
    'meter 9.src=SLC#9.desc=Signal level#',
    ['meter'],
    {'9.src': 'SLC', '9.desc': 'Signal level'},
  ],
  ['gps lat=1.5#status=Fine Lock', ['gps'], {lat: '1.5', status: 'Fine Lock'}],
  ['radio nickname=a|b=c', ['radio'], {nickname: 'a|b=c'}],
])('splits the status "%s"', (body, words, fields) => {
  expect(parseRadioLine(`S0|${body}`)).toEqual({
    type: 'status',
    handle: 0,
    words,
    fields,
  });
});

test.each([
  '',
  'S',
  'Sxyz|slice 0',
  'R|0|',
  'R1|',
  'R1|zz|',
  'Hello',
  'Version',
  'HTTP/1.1 400 Bad Request',
  'SSH-2.0-OpenSSH_9.2',
])('reports "%s" as malformed', line => {
  expect(parseRadioLine(line)).toEqual({type: 'malformed'});
});

test('parses an info reply with a comma inside quotes', () => {
  expect(
    parseRadioInfo(
      'model="FLEX-6400",chassis_serial="12-34",name="Attic, left",num_tx=1,software_ver=3.8.19.1',
    ),
  ).toEqual({
    model: 'FLEX-6400',
    serial: '12-34',
    nickname: 'Attic, left',
    firmwareVersion: '3.8.19.1',
  });
});

test.each([
  ['-10,20,10,0,10', [-10, 0, 10, 20]],
  ['0,20,20', [0, 20]],
  ['', []],
  ['0,20,0', []],
  ['20,0,10', []],
  ['0,999999,1', []],
  ['low,high,step', []],
])('expands the RF gain range "%s" to %j', (reply, expectedStepsDb) => {
  expect(parseRfGainStepsDb(reply)).toEqual(expectedStepsDb);
});
