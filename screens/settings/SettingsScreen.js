import {ScrollView} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import DataSection from './DataSection';
import LayoutsSection from './LayoutsSection';
import LogbookSection from './LogbookSection';
import SpotFeedSection from './SpotFeedSection';
import TuningSection from './TuningSection';

export default function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={sharedStyles.list}>
        <SpotFeedSection />
        <LogbookSection />
        <TuningSection />
        <LayoutsSection />
        <DataSection />
      </ScrollView>
    </Screen>
  );
}
