import {router} from 'expo-router';
import {APP_TITLE} from '../../assets/constants/about';
import SectionTitle from '../../components/base/SectionTitle';
import ActionButton from '../../components/controls/ActionButton';
import LinkRow from '../../components/controls/LinkRow';
import {useServices} from '../../hooks/useServices';
import {resetNavigation} from '../../hooks/useSessionNavigation';
import AboutSheet from '../../modals/settings/AboutSheet';
import ImportSheet from '../../modals/settings/ImportSheet';
import {exportBackup, pickBackup} from '../../store/records/backupActions';
import {requestConfirmation} from '../../store/useConfirmationStore';
import {openSheet} from '../../store/useSheetStore';

const DELETE_QUESTION = {
  title: 'Delete all data?',
  message:
    'This disconnects, and removes your radios, layouts, macros, goals, settings, password and API key from this device. It cannot be undone.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

export default function DataSection() {
  const {files, deleteAllData} = useServices();

  async function importBackup() {
    const changes = await pickBackup(files);
    if (changes) {
      openSheet(ImportSheet, {changes});
    }
  }

  async function confirmDeleteAll() {
    if (await requestConfirmation(DELETE_QUESTION)) {
      await deleteAllData();
      resetNavigation('/');
    }
  }

  return (
    <>
      <SectionTitle>Backup</SectionTitle>
      <LinkRow
        title="Export a backup"
        detail="Layouts, macros, goals, steps and preferences. No password or key."
        icon="ios-share"
        onPress={() => exportBackup(files)}
      />
      <LinkRow
        title="Import a backup"
        detail="Shows what it will change first"
        icon="file-open"
        onPress={importBackup}
      />
      <SectionTitle>App</SectionTitle>
      <LinkRow title="Help" onPress={() => router.navigate('/help')} />
      <LinkRow
        title="About"
        detail={APP_TITLE}
        onPress={() => openSheet(AboutSheet)}
      />
      <ActionButton
        title="Delete all data"
        tone="secondaryDanger"
        onPress={confirmDeleteAll}
      />
    </>
  );
}
