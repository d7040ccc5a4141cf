import {router} from 'expo-router';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {SCREEN_PADDING} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import SectionTitle from '../../components/base/SectionTitle';
import ActionButton from '../../components/controls/ActionButton';
import ChoiceField from '../../components/controls/ChoiceField';
import TextField from '../../components/controls/TextField';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import {
  computeStoredSafety,
  SAFETY_CLASSES,
} from '../../services/macros/safety';
import StepListField from './StepListField';
import {useMacroDraft} from './useMacroDraft';

const SAFETY_HINTS = {
  Safe: 'Runs at once. If it changes frequency or mode while the radio may be transmitting, it asks first.',
  Caution: 'Always asks before it runs.',
  Guarded:
    'Runs only after you view its dry run and hold the button for 1.5 seconds.',
};

export default function MacroEditorScreen() {
  const {form, chooseSafety, saveDraft, duplicateDraft, deleteDraft} =
    useMacroDraft();
  const scrollRef = useAnimatedRef();
  const isSaved = Boolean(form.values.id);

  return (
    <Screen hasTabBar={false}>
      <ScreenHeader
        title={isSaved ? 'Edit macro' : 'New macro'}
        onBack={router.back}>
        <ActionButton
          title="Save"
          tone="primary"
          isCompact
          onPress={saveDraft}
        />
      </ScreenHeader>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={sharedStyles.list}>
        <TextField
          {...form.bindField('name')}
          label="Name"
          placeholder="FT8 20m"
          autoCapitalize="sentences"
        />
        <ChoiceField
          label="Safety class"
          hint={SAFETY_HINTS[computeStoredSafety(form.values)]}
          error={form.errors.safety}
          options={SAFETY_CLASSES}
          columnCount={3}
          value={computeStoredSafety(form.values)}
          onChange={chooseSafety}
        />
        <SectionTitle>Steps</SectionTitle>
        <StepListField {...form.bindField('steps')} scrollRef={scrollRef} />
        {isSaved && (
          <View style={[sharedStyles.row, styles.macroActions]}>
            <ActionButton
              title="Duplicate"
              onPress={duplicateDraft}
              style={sharedStyles.fill}
            />
            <ActionButton
              title="Delete macro"
              tone="secondaryDanger"
              onPress={deleteDraft}
              style={sharedStyles.fill}
            />
          </View>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  macroActions: {marginTop: 'auto', paddingTop: SCREEN_PADDING},
});
