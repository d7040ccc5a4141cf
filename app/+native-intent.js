/** The app always starts at Connect, whatever link opened it. */
export function redirectSystemPath({initial}) {
  return initial ? '/' : null;
}
