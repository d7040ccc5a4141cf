// Usage: npm run dev:radio [-- address]
import {serveRadio} from './serveRadio';

function printError(error) {
  console.error(`dev:radio: ${error.message}`);
}

serveRadio({ip: process.argv[2]?.trim(), onError: printError}).then(
  ({ip, port, discoveryAddress}) =>
    console.log(
      `Simulated radio on ${ip}:${port}, announced to ${discoveryAddress}. Press Ctrl+C to stop.`,
    ),
  error => {
    printError(error);
    process.exitCode = 1;
  },
);
