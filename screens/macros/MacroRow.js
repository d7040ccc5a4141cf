import {router} from 'expo-router';
import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import ActionButton from '../../components/controls/ActionButton';
import SwipeToDelete from '../../components/controls/SwipeToDelete';
import SafetyBadge from '../../components/SafetyBadge';
import {useMacroRunner, useMacroSafety} from '../../hooks/useMacroRunner';
import DryRunSheet from '../../modals/macros/DryRunSheet';
import {deleteMacro} from '../../store/records/listActions';
import {openSheet} from '../../store/useSheetStore';
import {formatCount} from '../../utils/formatting';

export default function MacroRow({macro}) {
  const runMacro = useMacroRunner();
  const safety = useMacroSafety(macro);
  const {id: macroId, name, steps} = macro;
  const stepCountText = formatCount(steps.length, 'step');
  const openDryRun = () => openSheet(DryRunSheet, {macro});

  return (
    <SwipeToDelete onDelete={() => deleteMacro(macro)}>
      <View style={[sharedStyles.card, sharedStyles.row]}>
        <TouchTarget
          label={`Edit ${name}, ${safety}, ${stepCountText}`}
          onPress={() =>
            router.navigate({pathname: '/macro-editor', params: {macroId}})
          }
          style={[sharedStyles.textStack, styles.summary]}>
          <View style={sharedStyles.wrappingRow}>
            <StyledText variant="heading" style={sharedStyles.shrink}>
              {name}
            </StyledText>
            <SafetyBadge safety={safety} />
          </View>
          <StyledText variant="caption">{stepCountText}</StyledText>
        </TouchTarget>
        <ActionButton
          title="Dry run"
          label={`Dry run ${name}`}
          isCompact
          onPress={openDryRun}
        />
        <ActionButton
          title="Run"
          label={`Run ${name}`}
          tone="primary"
          isCompact
          onPress={safety === 'Guarded' ? openDryRun : () => runMacro(macro)}
        />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  summary: {justifyContent: 'center'},
});
