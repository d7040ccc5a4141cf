import SectionTitle from '../../components/base/SectionTitle';
import StyledText from '../../components/base/StyledText';
import LinkRow from '../../components/controls/LinkRow';
import LogbookStatus from '../../components/LogbookStatus';
import {useServices} from '../../hooks/useServices';
import LogbookSheet from '../../modals/settings/LogbookSheet';
import {useLogbookLinkStore} from '../../store/records/recordStores';
import {useLogbookStore} from '../../store/spotStores';
import {useAppStore} from '../../store/useAppStore';
import {requestConfirmation} from '../../store/useConfirmationStore';
import {openSheet} from '../../store/useSheetStore';

const REPLACE_LINK_QUESTION = {
  title: 'Replace the Wavelog link?',
  message:
    'ShackDial uses one log at a time. After a successful import, the link and its API key are removed.',
  confirmLabel: 'Choose file',
};
const REMOVE_IMPORT_QUESTION = {
  title: 'Remove the imported log?',
  message:
    'Badges will be Unknown until you import or link a log again. Your file is not changed.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

function LogbookRows() {
  const {logbook} = useServices();
  const link = useLogbookLinkStore(state => state.link);
  const isImported = useLogbookStore(state => state.source === 'file');

  async function importFile() {
    if (!link || (await requestConfirmation(REPLACE_LINK_QUESTION))) {
      logbook.importLogFile();
    }
  }

  async function removeImport() {
    if (await requestConfirmation(REMOVE_IMPORT_QUESTION)) {
      logbook.removeImportedLog();
    }
  }

  return (
    <>
      <LinkRow
        title="Wavelog link"
        detail={link?.baseUrl ?? 'Not linked'}
        onPress={() => openSheet(LogbookSheet)}
      />
      {link && (
        <LinkRow
          title="Download the whole log again"
          detail="Picks up edits and confirmations now"
          icon="sync"
          onPress={logbook.rebuildIndex}
        />
      )}
      <LinkRow
        title="Import an ADIF file"
        detail="From any logger"
        icon="file-open"
        onPress={importFile}
      />
      {isImported && (
        <LinkRow
          title="Remove the imported log"
          icon="delete-outline"
          onPress={removeImport}
        />
      )}
      <LogbookStatus />
    </>
  );
}

export default function LogbookSection() {
  const isDemo = useAppStore(app => app.isDemo);
  return (
    <>
      <SectionTitle>Logbook</SectionTitle>
      {isDemo ? (
        <StyledText color="secondaryText">
          Demo never uses your logbook. Leave demo to link or import one.
        </StyledText>
      ) : (
        <LogbookRows />
      )}
    </>
  );
}
