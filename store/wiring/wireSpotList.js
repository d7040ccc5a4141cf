import {createSpotList} from '../../services/spots/spotList';
import {createSpotPublisher} from '../../services/spots/spotPublisher';
import {
  createSpotClassifier,
  isNeededStatus,
} from '../../utils/awards/spotClassifier';
import {isTunableFrequency} from '../../utils/tuning';
import {observeStores} from '../createStore';
import {useGoalsStore, usePrefsStore} from '../records/recordStores';
import {useAwardIndexStore, useSpotsStore} from '../spotStores';

/** Gives each listed spot its badge, and passes needed spots on to the radio. */
export function wireSpotList(session) {
  const publisher = createSpotPublisher(session);
  let listedSpots = [];
  let classifySpot;
  // An unchanged spot keeps its identity, so that its row does not render again.
  let classifiedSpots;

  function getClassifiedSpot(spot) {
    if (!classifiedSpots.has(spot)) {
      classifiedSpots.set(spot, {...spot, ...classifySpot(spot)});
    }
    return classifiedSpots.get(spot);
  }

  function storeSpots(spots) {
    listedSpots = spots;
    useSpotsStore.setState({spots: spots.map(getClassifiedSpot)});
  }

  function updateClassifier() {
    classifySpot = createSpotClassifier(
      useAwardIndexStore.getState().awardIndex,
      useGoalsStore.getState().items,
    );
    classifiedSpots = new WeakMap();
    storeSpots(listedSpots);
  }

  function updatePublisher() {
    const spots = usePrefsStore.getState().showSpotsOnRadio
      ? useSpotsStore.getState().spots
      : [];
    publisher.setSpots(
      spots.filter(
        spot =>
          isNeededStatus(spot.awardStatus) &&
          isTunableFrequency(spot.frequencyHz),
      ),
    );
  }

  const spotList = createSpotList({onChange: storeSpots});
  const stopClassifying = observeStores(
    [useAwardIndexStore, useGoalsStore],
    updateClassifier,
  );
  const stopPublishing = observeStores(
    [usePrefsStore, useSpotsStore],
    updatePublisher,
  );

  function close() {
    stopClassifying();
    stopPublishing();
    spotList.clearSpots();
  }

  return {...spotList, close};
}
