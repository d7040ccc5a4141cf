import {waitForDelay} from '../../utils/delay';
import {joinDetails} from '../../utils/formatting';
import {LOCAL_CHECKS} from './localChecks';
import {probeRadio} from './radioProbe';
import {REMOTE_CHECKS} from './remoteChecks';

// Leaves the probe more than the link's connect timeout after an announcement.
const RUN_TIMEOUT_MS = 5500;
const ANNOUNCEMENT_TIMEOUT_MS = 2000;
const ANNOUNCEMENT_POLL_MS = 100;

/** A check's `evaluate(evidence)` returns `{status, detail, remedy}`. */
export const CHECK_GROUPS = [
  {title: 'Local network', checks: LOCAL_CHECKS},
  {title: 'Remote access', checks: REMOTE_CHECKS},
];

/**
 * Performs every check against `target` (`{ip, port}`), or against the first
 * discovered radio when it is null. `getDiscovery()` returns the discovery
 * state; `sessionWan` is the `wan` status of an open connection to `target`.
 */
export async function runDiagnostics({
  net,
  target: requestedTarget,
  getDiscovery,
  sessionWan,
  signal,
}) {
  const startedAtMs = Date.now();
  const deadlineMs = startedAtMs + ANNOUNCEMENT_TIMEOUT_MS;

  async function waitForAnnouncement(predicate) {
    const findAnnouncement = () => getDiscovery().radios.find(predicate);
    while (!findAnnouncement() && Date.now() < deadlineMs && !signal.aborted) {
      await waitForDelay(ANNOUNCEMENT_POLL_MS, signal);
    }
    return findAnnouncement();
  }

  const target = requestedTarget ?? (await waitForAnnouncement(Boolean));
  const timeoutMs = startedAtMs + RUN_TIMEOUT_MS - Date.now();
  const probe =
    target && !signal.aborted
      ? await probeRadio(net, target, signal, timeoutMs)
      : null;
  const announcement = await waitForAnnouncement(
    ({ip, serial}) => ip === target?.ip || serial === probe?.info?.serial,
  );
  const evidence = {
    target,
    probe,
    announcement,
    hasDiscoveryFailed: getDiscovery().hasFailed,
    wan: probe?.wan ?? sessionWan,
  };

  return {
    finishedAt: Date.now(),
    target,
    identity: announcement ?? probe?.info,
    roundTripsMs: probe?.roundTripsMs ?? [],
    resultsById: Object.fromEntries(
      CHECK_GROUPS.flatMap(({checks}) => checks).map(({id, evaluate}) => [
        id,
        evaluate(evidence),
      ]),
    ),
  };
}

/** Returns the text for "Copy report". It holds only the end of the serial. */
export function formatReport(
  {finishedAt, identity, resultsById},
  appDescription,
) {
  const lines = [appDescription, new Date(finishedAt).toISOString()];
  if (identity?.model) {
    lines.push(
      `Radio: ${identity.model}, serial ending ${identity.serial.slice(-4)}`,
    );
  }
  for (const {title, checks} of CHECK_GROUPS) {
    lines.push('', title);
    for (const {id, label} of checks) {
      const {status, detail, remedy} = resultsById[id];
      lines.push(`[${status}] ${joinDetails(label, detail, remedy)}`);
    }
  }
  return lines.join('\n');
}
