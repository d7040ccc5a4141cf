import {DEMO_RADIO, startDemoRadio} from '../../services/demo/demoRadio';
import {runDiagnostics} from '../../services/diagnostics/diagnostics';
import {createDiscovery} from '../../services/radio/discovery';
import {useDiscoveryStore, useRadioStore} from '../radioStores';
import {updateSavedAddress} from '../records/radioActions';
import {useAppStore} from '../useAppStore';

const DISCOVERY_TRIGGERS = ['isDemo', 'isForeground', 'networkKey'];

/** Decides when discovery runs and when the radio connects, real or demo. */
export function wireRadioLifecycle(
  {net, dgram, getLocalNetworkPermission},
  {session, macroQueue},
) {
  let demoRadio = null;

  const discovery = createDiscovery({
    onChange(state) {
      useDiscoveryStore.setState(state);
      state.radios.forEach(updateSavedAddress);
      state.radios.forEach(session.updateAddress);
    },
  });

  function getTransport() {
    return demoRadio?.transport ?? {net, dgram};
  }

  async function restartDiscovery() {
    if (!useAppStore.getState().isForeground) {
      discovery.stopListening();
      return;
    }
    discovery.startListening(getTransport().dgram);
    useDiscoveryStore.setState({permission: await getLocalNetworkPermission()});
  }

  async function suspendRadio() {
    await macroQueue.prepareToClose('ShackDial went to the background.');
    if (!useAppStore.getState().isForeground) {
      session.suspendConnection();
    }
  }

  function handleAppChange(app, previousApp) {
    if (DISCOVERY_TRIGGERS.some(key => app[key] !== previousApp[key])) {
      restartDiscovery();
    }
    if (previousApp.hasNetwork && !app.hasNetwork && !app.isDemo) {
      session.reportNetworkLoss();
    }
    if (previousApp.isForeground && !app.isForeground) {
      suspendRadio();
    } else if (app.isForeground) {
      session.resumeConnection();
    }
  }

  function connectRadio(radio) {
    return session.connect(radio, getTransport());
  }

  function startDemo() {
    demoRadio ??= startDemoRadio();
    useAppStore.setState({isDemo: true});
    return connectRadio(DEMO_RADIO);
  }

  function stopDemo() {
    demoRadio.close();
    demoRadio = null;
    useAppStore.setState({isDemo: false});
  }

  async function disconnectRadio() {
    await macroQueue.prepareToClose('The radio was disconnected.');
    session.close();
  }

  /** `target` is `{ip, port}`, or null for the first radio that is discovered. */
  function diagnoseRadio(target, signal) {
    if (useDiscoveryStore.getState().hasFailed) {
      restartDiscovery();
    }
    const {state, radio} = session.getSession();
    const isConnectedTarget = state === 'Connected' && radio.ip === target?.ip;
    return runDiagnostics({
      net: getTransport().net,
      target,
      getDiscovery: useDiscoveryStore.getState,
      sessionWan: isConnectedTarget ? useRadioStore.getState().wan : null,
      signal,
    });
  }

  async function close() {
    unsubscribe();
    discovery.stopListening();
    await disconnectRadio();
  }

  const unsubscribe = useAppStore.subscribe(handleAppChange);
  session.onSession(
    ({state}) => state === 'Disconnected' && demoRadio && stopDemo(),
  );
  restartDiscovery();

  return {
    connectRadio,
    startDemo,
    disconnectRadio,
    diagnoseRadio,
    restartDiscovery,
    close,
  };
}
