import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {View} from 'react-native';
import {sharedStyles} from '../assets/styles/shared';
import {useClock} from '../hooks/useClock';
import {useServices} from '../hooks/useServices';
import {useLogbookStore} from '../store/spotStores';
import {formatCount, formatNumber, joinDetails} from '../utils/formatting';
import BusyMessage from './base/BusyMessage';
import ErrorText from './base/ErrorText';
import ProgressBar from './base/ProgressBar';
import StyledText from './base/StyledText';
import ActionButton from './controls/ActionButton';
import IconButton from './controls/IconButton';

const MINUTE_MS = 60_000;

export function formatImportDate(timeMs) {
  return format(timeMs, 'd MMM yyyy');
}

function describeSource({source, fileName, updatedAt, awardIndex}, nowMs) {
  if (source === 'file') {
    return joinDetails(
      `${fileName}, imported ${formatImportDate(updatedAt)}`,
      `${formatCount(awardIndex.qsoCount, 'QSO')} read, ${formatNumber(awardIndex.skippedCount)} skipped`,
    );
  }
  if (updatedAt === null) {
    return 'Logbook not downloaded yet';
  }
  return nowMs - updatedAt < MINUTE_MS
    ? 'Logbook updated just now'
    : `Logbook updated ${formatDistanceStrict(updatedAt, nowMs)} ago`;
}

function TransferProgress({transfer: {kind, qsoCount, fraction}, onCancel}) {
  const verb = kind === 'import' ? 'Importing' : 'Downloading';
  return (
    <View style={sharedStyles.stack}>
      <View style={sharedStyles.row}>
        <View style={sharedStyles.fill}>
          <BusyMessage message={`${verb}: ${formatCount(qsoCount, 'QSO')}`} />
        </View>
        <ActionButton title="Cancel" isCompact onPress={onCancel} />
      </View>
      {fraction !== null && <ProgressBar fraction={fraction} />}
    </View>
  );
}

/** Where the award index comes from, how old it is, and any running transfer. */
export default function LogbookStatus() {
  const {logbook} = useServices();
  const state = useLogbookStore();
  const nowMs = useClock(MINUTE_MS / 4);

  // A delta runs every two minutes and must not move the content below.
  if (state.transfer && state.transfer.kind !== 'delta') {
    return (
      <TransferProgress
        transfer={state.transfer}
        onCancel={logbook.cancelTransfer}
      />
    );
  }
  return (
    <>
      {state.source && (
        <View style={sharedStyles.row}>
          <StyledText variant="caption" style={sharedStyles.fill}>
            {describeSource(state, nowMs)}
          </StyledText>
          {state.source === 'wavelog' && (
            <IconButton
              icon="refresh"
              label="Fetch new QSOs"
              isDisabled={state.transfer !== null}
              onPress={logbook.refreshIndex}
            />
          )}
        </View>
      )}
      <ErrorText message={state.errorMessage} />
    </>
  );
}
