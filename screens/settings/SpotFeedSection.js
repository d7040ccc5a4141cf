import ErrorText from '../../components/base/ErrorText';
import SectionTitle from '../../components/base/SectionTitle';
import LinkRow from '../../components/controls/LinkRow';
import CallsignSheet from '../../modals/settings/CallsignSheet';
import SpotFeedSheet from '../../modals/settings/SpotFeedSheet';
import {
  usePrefsStore,
  useSpotFeedStore,
} from '../../store/records/recordStores';
import {useFeedStateStore} from '../../store/spotStores';
import {useAppStore} from '../../store/useAppStore';
import {openSheet} from '../../store/useSheetStore';
import PrefSwitch from './PrefSwitch';

const STATUS_BADGES = {
  connecting: {label: 'Connecting'},
  connected: {label: 'Connected', fill: 'success'},
  disconnected: {label: 'Disconnected', fill: 'warning'},
};

export default function SpotFeedSection() {
  const myCall = usePrefsStore(prefs => prefs.myCall);
  const feed = useSpotFeedStore(state => state.feed);
  const {status, reason} = useFeedStateStore();
  const isDemo = useAppStore(app => app.isDemo);
  const badge = isDemo ? {label: 'Off in demo'} : STATUS_BADGES[status];

  return (
    <>
      <LinkRow
        title="My callsign"
        detail={myCall || 'Not set'}
        onPress={() => openSheet(CallsignSheet)}
      />
      <SectionTitle>Spots</SectionTitle>
      <LinkRow
        title="Spot feed"
        detail={
          feed ? `${feed.host}:${feed.port} as ${feed.loginCall}` : 'Not set up'
        }
        badge={feed && badge}
        onPress={() => openSheet(SpotFeedSheet)}
      />
      <ErrorText message={reason} />
      <PrefSwitch
        name="showSpotsOnRadio"
        title="Show needed spots in my desktop client"
        detail="They appear on the panadapter for 10 minutes."
      />
    </>
  );
}
