import {parseAddress, parsePort, PORT_ERROR} from '../addresses';
import {parseLoginCall} from '../callsigns';
import {getCredentialsError} from './credentials';

export const DEFAULT_CLUSTER_PORT = 7300;

/**
 * Parses the typed feed settings. A port pasted with the host replaces the port
 * field. `errors` has a message for each invalid field.
 */
export function parseFeedForm(values) {
  const address = parseAddress(values.host);
  const port = address.port ?? parsePort(values.port);
  const loginCall = parseLoginCall(values.loginCall) ?? '';
  const password = values.password.trim();
  return {
    feed: {host: address.host, port, loginCall},
    password,
    errors: {
      host: address.error,
      port: !port && PORT_ERROR,
      [loginCall ? 'password' : 'loginCall']: getCredentialsError({
        loginCall,
        password,
      }),
    },
  };
}
