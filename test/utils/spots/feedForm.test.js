import {parseFeedForm} from '../../../utils/spots/feedForm';

const VALUES = {
  host: 'dx.example.org',
  port: '7300',
  loginCall: 'N0CALL-7',
  password: '',
};

function listInvalidFields({errors}) {
  return Object.keys(errors).filter(name => errors[name]);
}

test.each([
  {},
  {host: ' DX.Example.org\n', port: ' 7300 '},
  {host: 'telnet://dx.example.org:7300/', port: '23'},
  {host: 'dx.example.org 7300', port: ''},
  {loginCall: ' n0call - 7 '},
])('reads the same feed from %j', values => {
  const result = parseFeedForm({...VALUES, ...values});
  expect(result.feed).toEqual({
    host: 'dx.example.org',
    port: 7300,
    loginCall: 'N0CALL-7',
  });
  expect(listInvalidFields(result)).toEqual([]);
});

test('keeps the case of a password and removes a pasted line ending', () => {
  expect(parseFeedForm({...VALUES, password: 'Two Words\r\n'}).password).toBe(
    'Two Words',
  );
});

test.each([
  ['host', ''],
  ['host', 'dx.example.org:70000'],
  ['port', '0'],
  ['port', 'telnet'],
  ['loginCall', ''],
  ['loginCall', 'N0CALL\r\nbye'],
  ['password', 'secret\r\nbye'],
])('reports only the %s field for %j', (name, text) => {
  expect(listInvalidFields(parseFeedForm({...VALUES, [name]: text}))).toEqual([
    name,
  ]);
});
