import {StyleSheet, View} from 'react-native';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import ActionButton from '../../components/controls/ActionButton';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {useServices} from '../../hooks/useServices';
import {
  usePrefsStore,
  useSpotFeedStore,
} from '../../store/records/recordStores';
import {buildDefaultLoginCall} from '../../utils/callsigns';
import {DEFAULT_CLUSTER_PORT, parseFeedForm} from '../../utils/spots/feedForm';

export default function SpotFeedSheet({onClose}) {
  const {spotFeed} = useServices();
  const savedFeed = useSpotFeedStore(state => state.feed);
  const myCall = usePrefsStore(prefs => prefs.myCall);
  const form = useForm({
    host: savedFeed?.host ?? '',
    port: String(savedFeed?.port ?? DEFAULT_CLUSTER_PORT),
    loginCall: savedFeed?.loginCall ?? buildDefaultLoginCall(myCall),
    password: spotFeed.getPassword(),
  });

  async function handleSave() {
    const {feed, password, errors} = parseFeedForm(form.values);
    if (form.checkErrors(errors) && (await spotFeed.saveFeed(feed, password))) {
      onClose();
    }
  }

  function handleRemove() {
    onClose();
    spotFeed.removeFeed();
  }

  return (
    <Sheet title="Spot feed" isDirty={form.isDirty} onClose={onClose}>
      <View style={styles.address}>
        <TextField
          {...form.bindField('host')}
          label="Cluster host"
          placeholder="dxc.example.org"
          inputMode="url"
          style={sharedStyles.fill}
        />
        <TextField
          {...form.bindField('port')}
          label="Port"
          inputMode="numeric"
          style={styles.port}
        />
      </View>
      <TextField
        {...form.bindField('loginCall')}
        label="Login callsign"
        hint="Keep a suffix such as -7. Your bare callsign would disconnect your desktop logger from the same node."
        placeholder="K1ABC-7"
        autoCapitalize="characters"
      />
      <TextField
        {...form.bindField('password')}
        label="Password (optional)"
        hint="Cluster connections are not encrypted."
        secureTextEntry
      />
      <ActionButton title="Save" tone="primary" onPress={handleSave} />
      {savedFeed && (
        <ActionButton
          title="Remove feed"
          tone="secondaryDanger"
          onPress={handleRemove}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  address: {flexDirection: 'row', gap: GAP},
  port: {width: 96},
});
