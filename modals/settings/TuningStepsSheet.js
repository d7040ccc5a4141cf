import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Badge from '../../components/base/Badge';
import StyledText from '../../components/base/StyledText';
import TouchTarget from '../../components/base/TouchTarget';
import ActionButton from '../../components/controls/ActionButton';
import FieldFrame from '../../components/controls/FieldFrame';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/controls/TextField';
import Sheet from '../../components/layout/Sheet';
import {useForm} from '../../hooks/useForm';
import {useVfoStore} from '../../store/radioStores';
import {useStepSetStore} from '../../store/records/recordStores';
import {formatHertz} from '../../utils/formatting';
import {addStep, removeStep} from '../../utils/tuningSteps';

function setDefaultStep(defaultHz) {
  useStepSetStore.setState({defaultHz});
  useVfoStore.setState({stepHz: null});
}

export default function TuningStepsSheet({onClose}) {
  const stepSet = useStepSetStore();
  const form = useForm({text: ''});

  function handleAdd() {
    const {value, error} = addStep(stepSet, form.values.text);
    if (form.checkErrors({text: error})) {
      useStepSetStore.setState(value);
      form.setValue('text', '');
    }
  }

  function handleRemove(stepHz) {
    const {value, error} = removeStep(stepSet, stepHz);
    if (form.checkErrors({[stepHz]: error})) {
      useStepSetStore.setState(value);
    }
  }

  return (
    <Sheet title="Tuning steps" isDirty={form.isDirty} onClose={onClose}>
      <FieldFrame label="Tap a step to make it the default.">
        {stepSet.valuesHz.map(stepHz => (
          <FieldFrame key={stepHz} error={form.errors[stepHz]}>
            <View style={[sharedStyles.card, sharedStyles.row, styles.step]}>
              <TouchTarget
                role="radio"
                label={formatHertz(stepHz)}
                aria-checked={stepHz === stepSet.defaultHz}
                onPress={() => setDefaultStep(stepHz)}
                style={[sharedStyles.row, sharedStyles.fill]}>
                <StyledText variant="label">{formatHertz(stepHz)}</StyledText>
                {stepHz === stepSet.defaultHz && (
                  <Badge label="Default" fill="accent" />
                )}
              </TouchTarget>
              <IconButton
                icon="delete-outline"
                label={`Remove ${formatHertz(stepHz)}`}
                onPress={() => handleRemove(stepHz)}
              />
            </View>
          </FieldFrame>
        ))}
      </FieldFrame>
      <TextField
        {...form.bindField('text')}
        label="New step"
        placeholder="250 or 2.5 kHz"
        onSubmitEditing={handleAdd}
      />
      <ActionButton
        title="Add step"
        icon="add"
        tone="primary"
        onPress={handleAdd}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: {paddingVertical: 0, paddingRight: 0},
});
