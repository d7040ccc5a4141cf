import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionCard from '../../components/layout/ActionCard';
import {formatImportDate} from '../../components/LogbookStatus';
import MissingLogHint from '../../components/MissingLogHint';
import {useClock} from '../../hooks/useClock';
import {useServices} from '../../hooks/useServices';
import {MAX_INDEX_AGE_MS} from '../../services/logbook/logbookState';
import {useFeedStateStore, useLogbookStore} from '../../store/spotStores';
import {useAppStore} from '../../store/useAppStore';

function FeedOutage() {
  const {spotFeed} = useServices();
  const {reason, retryAtMs, retryAllowedAtMs} = useFeedStateStore();
  const nowMs = useClock(1000);
  const waitSeconds = Math.ceil(((retryAllowedAtMs ?? 0) - nowMs) / 1000);
  return (
    <ActionCard
      title="Spot feed disconnected"
      message={
        retryAtMs === null
          ? reason
          : `${reason} ShackDial will try again by itself.`
      }
      actionTitle={waitSeconds > 0 ? `Retry in ${waitSeconds} s` : 'Retry'}
      isDisabled={waitSeconds > 0}
      onAction={spotFeed.retryFeed}
    />
  );
}

function ImportDate() {
  const updatedAt = useLogbookStore(state => state.updatedAt);
  const nowMs = useClock(60_000);
  return nowMs - updatedAt < MAX_INDEX_AGE_MS ? null : (
    <StyledText variant="caption">
      Badges use the log that you imported on {formatImportDate(updatedAt)}.
    </StyledText>
  );
}

/** What the user should know about the feed and the badges, above the rows. */
export default function SpotListNotices() {
  const feedStatus = useFeedStateStore(state => state.status);
  const isImported = useLogbookStore(state => state.source === 'file');
  const isDemo = useAppStore(app => app.isDemo);

  if (feedStatus === 'idle') {
    return null;
  }
  return (
    <View style={sharedStyles.stack}>
      {feedStatus === 'disconnected' && <FeedOutage />}
      <MissingLogHint subject="Badges and “Needed only”" />
      {isImported && !isDemo && <ImportDate />}
    </View>
  );
}
