import {createDeckControls} from '../../services/radio/controls/deckControls';
import {createRadioSession} from '../../services/radio/radioSession';
import {createSignalMeter} from '../../services/radio/signalMeter';
import {getBandLabel} from '../../utils/bands';
import {formatMegahertz} from '../../utils/formatting';
import {
  recordRoundTrip,
  rememberPreviousFrequency,
  useHealthStore,
  useRadioStore,
  useSessionStore,
  useSignalStore,
  useVfoStore,
} from '../radioStores';
import {findSavedRadio, rememberRadio} from '../records/radioActions';
import {useAppStore} from '../useAppStore';
import {requestConfirmation} from '../useConfirmationStore';
import {showRadioError} from '../useNoticeStore';

function confirmBandChange({txSlice, bandName, signal}) {
  const question = {
    title: 'Move the transmit slice too?',
    message: `Slice ${txSlice.letter} transmits on ${formatMegahertz(txSlice.frequencyHz)} MHz and shares this panadapter. It will also move to ${getBandLabel(bandName)}.`,
    confirmLabel: 'Change band',
  };
  return requestConfirmation(question, signal);
}

/** Creates the radio session and the services that act on it. */
export function wireSession() {
  const session = createRadioSession({confirmBandChange});

  // A typed address reveals its serial, and so its saved record, only now.
  function syncSavedRadio(radio) {
    const rememberedClientId = findSavedRadio(radio)?.stationClientId;
    if (rememberedClientId && !radio.stationClientId) {
      session.chooseStation(rememberedClientId);
    } else {
      rememberRadio(radio);
    }
  }

  session.onView(view => useRadioStore.setState(view));
  session.onRoundTrip(recordRoundTrip);
  session.onConnection(() => useVfoStore.setState({splitOffer: null}));
  session.onSession(snapshot => {
    useSessionStore.setState(snapshot);
    if (snapshot.state === 'Disconnected') {
      useHealthStore.setState({roundTrips: []});
      useVfoStore.setState({previousByLetter: {}});
    } else if (
      snapshot.state === 'Connected' &&
      !useAppStore.getState().isDemo
    ) {
      syncSavedRadio(snapshot.radio);
    }
  });

  return {
    session,
    deck: createDeckControls({
      session,
      onError: showRadioError,
      onLeaveFrequency: rememberPreviousFrequency,
    }),
    signalMeter: createSignalMeter({
      session,
      onLevel: levelDbm => useSignalStore.setState({levelDbm}),
    }),
  };
}
