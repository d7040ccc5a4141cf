// DXSpider locks out a call that logs in repeatedly at shorter intervals.
const MIN_LOGIN_INTERVAL_MS = 30_000;

function getNodeKey({host, port}) {
  return `${host}:${port}`.toUpperCase();
}

function getAccountKey(settings) {
  return `${settings.loginCall.toUpperCase()}@${getNodeKey(settings)}`;
}

/** Tracks when each node may receive the next login. */
export function createLoginLimiter() {
  const lastLoginsByNode = new Map();
  const lockoutEndsByAccount = new Map();

  function getIntervalEndMs(settings) {
    const lastLogin = lastLoginsByNode.get(getNodeKey(settings));
    if (!lastLogin) {
      return 0;
    }
    const isCorrection =
      lastLogin.isRefused &&
      (lastLogin.loginCall !== settings.loginCall ||
        lastLogin.password !== settings.password);
    return isCorrection ? 0 : lastLogin.timeMs + MIN_LOGIN_INTERVAL_MS;
  }

  return {
    recordLogin(settings) {
      lastLoginsByNode.set(getNodeKey(settings), {timeMs: Date.now()});
    },
    recordRefusal(settings) {
      lastLoginsByNode.set(getNodeKey(settings), {
        timeMs: Date.now(),
        isRefused: true,
        loginCall: settings.loginCall,
        password: settings.password,
      });
    },
    recordLockout(settings, lockoutMs) {
      lockoutEndsByAccount.set(getAccountKey(settings), Date.now() + lockoutMs);
    },
    /** Returns when a login with `settings` is allowed, or null if it is now. */
    getAllowedAtMs(settings) {
      const allowedAtMs = Math.max(
        getIntervalEndMs(settings),
        lockoutEndsByAccount.get(getAccountKey(settings)) ?? 0,
      );
      return allowedAtMs > Date.now() ? allowedAtMs : null;
    },
  };
}
