import {useState} from 'react';
import {useForm} from '../../hooks/useForm';
import {useServices} from '../../hooks/useServices';
import {
  logbookLinkSchema,
  parseApiKey,
  parseLogbookUrl,
} from '../../services/logbook/logbookLink';
import {validateInput} from '../../utils/validation';

const NO_TEST = {
  stations: [],
  isRunning: false,
  hasPassed: false,
  errorMessage: null,
};

/** The link editor's state. Changed credentials must pass Test before Save. */
export function useLogbookForm(savedLink) {
  const {logbook} = useServices();
  const [test, setTest] = useState({
    ...NO_TEST,
    stations: savedLink?.stations ?? [],
  });
  const form = useForm({
    baseUrl: savedLink?.baseUrl ?? '',
    apiKey: logbook.getApiKey(),
    stationIds: savedLink?.stationIds ?? [],
  });

  function bindCredential(name) {
    function changeCredential(text) {
      form.setValue(name, text);
      setTest(NO_TEST);
    }
    return {
      ...form.bindField(name),
      editable: !test.isRunning,
      onChange: changeCredential,
    };
  }

  function parseCredentials() {
    const {baseUrl, error: urlError} = parseLogbookUrl(form.values.baseUrl);
    const {apiKey, error: keyError} = parseApiKey(form.values.apiKey);
    return form.checkErrors({baseUrl: urlError, apiKey: keyError})
      ? {baseUrl, apiKey}
      : null;
  }

  // An entity worked from an unselected profile would show as New.
  function selectStations(stations) {
    const allIds = stations.map(station => station.id);
    const keptIds = form.values.stationIds.filter(id => allIds.includes(id));
    form.setValue('stationIds', keptIds.length > 0 ? keptIds : allIds);
  }

  async function runTest() {
    const credentials = parseCredentials();
    if (!credentials) {
      return;
    }
    setTest({...NO_TEST, isRunning: true});
    try {
      const {stations} = await logbook.testLink(credentials);
      selectStations(stations);
      setTest({...NO_TEST, stations, hasPassed: true});
    } catch (error) {
      setTest({...NO_TEST, errorMessage: error.message});
    }
  }

  /** Resolves whether the link was saved. */
  async function saveLink() {
    const credentials = parseCredentials();
    if (!credentials) {
      return false;
    }
    const {value: link, error} = validateInput(logbookLinkSchema, {
      baseUrl: credentials.baseUrl,
      stationIds: form.values.stationIds,
      stations: test.stations,
      lastTestOk: true,
    });
    return (
      form.checkErrors({stationIds: error}) &&
      logbook.saveLink(link, credentials.apiKey)
    );
  }

  return {form, test, bindCredential, runTest, saveLink};
}
