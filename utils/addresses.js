const MAX_PORT = 65_535;
const MAX_HOST_LENGTH = 253;
const ADDRESS_PATTERN =
  /^(?:[a-z]+:\/\/)?([^:/\s]+)(?:\s*[:\s]\s*([^:/\s]+))?\/?$/;
const NUMERIC_HOST_PATTERN = /^[\d.,]+$/;
const HOST_LABEL_PATTERN = /^[a-z\d_]([a-z\d_-]{0,61}[a-z\d_])?$/;

export const PORT_ERROR = `The port must be a number from 1 to ${MAX_PORT}.`;

/** Returns the TCP port in `text`, or null when it is not 1 to 65535. */
export function parsePort(text) {
  const port = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT ? port : null;
}

// A decimal keypad offers a comma instead of a period in many locales. Leading
// zeros are removed because resolvers read such an octet as octal.
function parseIpv4Address(text) {
  const octets = text.split(/[.,]/);
  const isValid =
    octets.length === 4 &&
    octets.every(octet => octet !== '' && Number(octet) <= 255);
  return isValid ? octets.map(Number).join('.') : null;
}

function parseHost(text) {
  if (NUMERIC_HOST_PATTERN.test(text)) {
    return parseIpv4Address(text);
  }
  const host = text.replace(/\.$/, '');
  const isValid = host.split('.').every(part => HOST_LABEL_PATTERN.test(part));
  return isValid ? host : null;
}

/**
 * Parses a typed or pasted `host`, `host:port`, `host port` or
 * `scheme://host:port`. Returns `{host, port}`, where `port` is undefined when
 * `text` has none, or `{error}` with a message for the user.
 */
export function parseAddress(text) {
  const address = text.trim().toLowerCase();
  if (address === '') {
    return {error: 'Enter an IP address or a host name.'};
  }
  const match =
    address.length <= MAX_HOST_LENGTH && ADDRESS_PATTERN.exec(address);
  const host = match && parseHost(match[1]);
  if (!host) {
    return {
      error: 'That is not an IP address, such as 192.168.1.20, or a host name.',
    };
  }
  const port = match[2] && parsePort(match[2]);
  if (port === null) {
    return {error: PORT_ERROR};
  }
  return {host, port};
}
