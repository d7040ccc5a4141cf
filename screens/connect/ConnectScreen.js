import {router} from 'expo-router';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GAP} from '../../assets/constants/spacing';
import DialIcon from '../../assets/icons/DialIcon';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import {useServices} from '../../hooks/useServices';
import AddressSheet from '../../modals/AddressSheet';
import {openSheet} from '../../store/useSheetStore';
import ConnectionAttempt from './ConnectionAttempt';
import RadioList from './RadioList';

const MIN_LOGO_WINDOW_HEIGHT = 700;

export default function ConnectScreen() {
  const {radio, session} = useServices();
  const {width, height} = useWindowDimensions();
  const hasLogo = height >= MIN_LOGO_WINDOW_HEIGHT;
  const isLandscape = width > height;
  const buttonStyle = isLandscape && sharedStyles.fill;

  async function connectToAddress(address) {
    await radio.connectRadio(address);
    return session.getSession().errorMessage;
  }

  function openAddressSheet() {
    openSheet(AddressSheet, {
      title: 'Connect by address',
      submitTitle: 'Connect',
      onSubmit: connectToAddress,
    });
  }

  return (
    <Screen hasTabBar={false}>
      <ScreenHeader title={hasLogo ? null : 'ShackDial'}>
        {hasLogo && <View style={sharedStyles.fill} />}
        <IconButton
          icon="help-outline"
          label="Help"
          onPress={() => router.navigate('/help')}
        />
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={sharedStyles.list}>
        {hasLogo && (
          <View style={styles.logo}>
            <DialIcon size={96} />
            <StyledText variant="display" role="heading">
              ShackDial
            </StyledText>
            <StyledText color="secondaryText">
              Touch control for your networked radio
            </StyledText>
          </View>
        )}
        <RadioList />
      </ScrollView>
      <View style={styles.footer}>
        <ConnectionAttempt />
        <View style={isLandscape ? sharedStyles.row : sharedStyles.stack}>
          <ActionButton
            title="Enter IP address"
            icon="add"
            onPress={openAddressSheet}
            style={buttonStyle}
          />
          <ActionButton
            title="Try demo"
            tone="primary"
            onPress={radio.startDemo}
            style={buttonStyle}
          />
        </View>
        <StyledText variant="caption" style={sharedStyles.centeredText}>
          Independent software. Not affiliated with the radio maker.
        </StyledText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: {alignItems: 'center', gap: 4, marginBottom: 16},
  footer: {gap: 12, paddingTop: GAP, paddingBottom: 12},
});
