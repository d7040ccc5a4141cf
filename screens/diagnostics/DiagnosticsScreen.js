import {setStringAsync} from 'expo-clipboard';
import {Fragment} from 'react';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';
import {APP_TITLE} from '../../assets/constants/about';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import ErrorText from '../../components/base/ErrorText';
import SectionTitle from '../../components/base/SectionTitle';
import ActionButton from '../../components/controls/ActionButton';
import LinkRow from '../../components/controls/LinkRow';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import AddressSheet from '../../modals/AddressSheet';
import {
  CHECK_GROUPS,
  formatReport,
} from '../../services/diagnostics/diagnostics';
import {useSessionStore} from '../../store/radioStores';
import {useAppStore} from '../../store/useAppStore';
import {showNotice} from '../../store/useNoticeStore';
import {openSheet} from '../../store/useSheetStore';
import CheckCard from './CheckCard';
import RoundTripPlot from './RoundTripPlot';
import {useDiagnostics} from './useDiagnostics';

export default function DiagnosticsScreen() {
  const {report, typedTarget, runChecks} = useDiagnostics();
  const isDemo = useAppStore(app => app.isDemo);
  const sessionError = useSessionStore(session => session.errorMessage);

  async function copyReport() {
    await setStringAsync(
      formatReport(report, `${APP_TITLE} on ${Platform.OS}`),
    );
    showNotice('The report is on the clipboard.');
  }

  function openAddressSheet() {
    openSheet(AddressSheet, {
      title: 'Test an address',
      submitTitle: 'Run checks',
      onSubmit: runChecks,
    });
  }

  return (
    <Screen>
      <TabHeader title="Diagnostics" />
      <ScrollView contentContainerStyle={sharedStyles.list}>
        <ErrorText message={sessionError} />
        {!isDemo && (
          <LinkRow
            title="Test an IP address"
            detail={typedTarget?.ip}
            onPress={openAddressSheet}
          />
        )}
        {typedTarget && (
          <ActionButton
            title="Test my own radio instead"
            isCompact
            onPress={() => runChecks(null)}
          />
        )}
        {CHECK_GROUPS.map(({title, checks}) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            {checks.map(({id, label}) => (
              <CheckCard
                key={id}
                label={label}
                result={report?.resultsById[id]}>
                {id === 'roundTrip' && report && (
                  <RoundTripPlot report={report} />
                )}
              </CheckCard>
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <View style={[sharedStyles.row, styles.actions]}>
        <ActionButton
          title="Run again"
          isDisabled={!report}
          onPress={() => runChecks(typedTarget)}
          style={sharedStyles.fill}
        />
        <ActionButton
          title="Copy report"
          tone="primary"
          isDisabled={!report}
          onPress={copyReport}
          style={sharedStyles.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {paddingVertical: GAP},
});
