import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {useDiscoveryStore, useSessionStore} from '../../store/radioStores';
import {useSavedRadiosStore} from '../../store/records/recordStores';
import {mergeRadioLists} from '../../utils/radios';

/** The session's radio, else the first one that Connect lists, else null. */
function findDefaultTarget() {
  const listedRadios = mergeRadioLists(
    useSavedRadiosStore.getState().items,
    useDiscoveryStore.getState().radios,
  );
  return useSessionStore.getState().radio ?? listedRadios[0] ?? null;
}

/** Runs the checks whenever the screen appears. `report` is null meanwhile. */
export function useDiagnostics() {
  const {diagnoseRadio} = useServices().radio;
  const [request, setRequest] = useState({typedTarget: null});
  const [report, setReport] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const abortController = new AbortController();
      const {signal} = abortController;
      setReport(null);
      diagnoseRadio(request.typedTarget ?? findDefaultTarget(), signal).then(
        result => {
          if (!signal.aborted) {
            setReport(result);
          }
        },
      );
      return () => abortController.abort();
    }, [diagnoseRadio, request]),
  );

  return {
    report,
    typedTarget: request.typedTarget,
    runChecks: typedTarget => setRequest({typedTarget}),
  };
}
