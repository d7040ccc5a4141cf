export const ADIF_HEADER =
  'Wavelog ADIF export\n<ADIF_VER:5>3.1.8\n<PROGRAMID:7>Wavelog\r\n<EOH>\n\n';

function countCodePoints(text) {
  return [...text].length;
}

/** Formats `qsos` as Wavelog does, unless the options say otherwise. */
export function formatAdif(
  qsos,
  {
    header = ADIF_HEADER,
    separator = '\r\n',
    measureLength = countCodePoints,
  } = {},
) {
  const formatField = ([name, value]) =>
    `<${name}:${measureLength(String(value))}>${value}${separator}`;
  const formatRecord = qso => {
    const fields = Object.entries(qso).filter(([, value]) => value);
    return `${fields.map(formatField).join('')}<EOR>${separator}`;
  };
  return header + qsos.map(formatRecord).join('');
}

export async function* splitBytes(bytes, chunkSize = 65_536) {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield bytes.subarray(offset, offset + chunkSize);
  }
}

/** Returns the parameter of `importAdifFile` for a file that holds `text`. */
export function createAdifFile(text, name = 'log.adi') {
  const bytes = new TextEncoder().encode(text);
  return {name, sizeBytes: bytes.length, byteChunks: splitBytes(bytes)};
}
