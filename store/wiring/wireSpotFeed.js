import {
  createDemoClusterNet,
  DEMO_CLUSTER_SETTINGS,
} from '../../services/demo/demoCluster';
import {createSpotFeed} from '../../services/spots/spotFeed';
import {useSpotFeedStore} from '../records/recordStores';
import {useFeedStateStore} from '../spotStores';
import {useAppStore} from '../useAppStore';

const PASSWORD_SECRET = 'spotFeedPassword';

/** Feeds `spotList` from the user's node, or from the simulated one in demo. */
export async function wireSpotFeed({net}, {secrets, spotList}) {
  const userFeed = createWiredFeed(net);
  const savedHost = useSpotFeedStore.getState().feed?.host;
  let password = savedHost
    ? await secrets.readSecret(PASSWORD_SECRET, savedHost)
    : '';
  let activeFeed = userFeed;

  function createWiredFeed(feedNet) {
    const feed = createSpotFeed(feedNet);
    feed.onSpot(spotList.addSpot);
    feed.onState(state => useFeedStateStore.setState(state));
    return feed;
  }

  function connectActiveFeed() {
    const settings = useSpotFeedStore.getState().feed;
    if (activeFeed !== userFeed) {
      activeFeed.connect(DEMO_CLUSTER_SETTINGS);
    } else if (settings) {
      userFeed.connect({...settings, password});
    } else {
      userFeed.close();
      spotList.clearSpots();
    }
  }

  function handleAppChange({isDemo, isForeground}, previousApp) {
    if (isDemo !== previousApp.isDemo) {
      activeFeed.close();
      spotList.clearSpots();
      activeFeed = isDemo ? createWiredFeed(createDemoClusterNet()) : userFeed;
      connectActiveFeed();
    }
    if (isForeground) {
      activeFeed.resumeConnection();
    } else {
      activeFeed.suspendConnection();
    }
  }

  /** Resolves whether the settings were saved. */
  async function saveFeed(feed, newPassword) {
    const isSaved = await secrets.writeSecret(
      PASSWORD_SECRET,
      feed.host,
      newPassword,
    );
    if (isSaved) {
      password = newPassword;
      useSpotFeedStore.setState({feed});
      connectActiveFeed();
    }
    return isSaved;
  }

  async function removeFeed() {
    password = '';
    useSpotFeedStore.setState({feed: null});
    connectActiveFeed();
    await secrets.deleteSecret(PASSWORD_SECRET);
  }

  function close() {
    unsubscribe();
    activeFeed.close();
  }

  const unsubscribe = useAppStore.subscribe(handleAppChange);
  connectActiveFeed();

  return {
    saveFeed,
    removeFeed,
    retryFeed: () => activeFeed.retryLogin(),
    getPassword: () => password,
    close,
  };
}
