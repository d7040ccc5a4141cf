import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import Sheet from '../../components/layout/Sheet';
import {applyImport} from '../../store/records/backupActions';
import {showNotice} from '../../store/useNoticeStore';

const MAX_LISTED_NAMES = 8;

function describeNames(verb, label, names) {
  const hiddenCount = names.length - MAX_LISTED_NAMES;
  const suffix = hiddenCount > 0 ? ` and ${hiddenCount} more` : '';
  return names.length > 0
    ? [
        `${verb} ${label}: ${names.slice(0, MAX_LISTED_NAMES).join(', ')}${suffix}`,
      ]
    : [];
}

function describeChange({label, addedNames, replacedNames}) {
  return addedNames
    ? [
        ...describeNames('Adds', label, addedNames),
        ...describeNames('Replaces', label, replacedNames),
      ]
    : [`Replaces your ${label}`];
}

export default function ImportSheet({changes, onClose}) {
  function handleImport() {
    applyImport(changes);
    showNotice('The backup was imported.');
    onClose();
  }

  return (
    <Sheet title="Import this backup?" onClose={onClose}>
      <View style={[sharedStyles.card, sharedStyles.stack]}>
        {changes.flatMap(describeChange).map(line => (
          <StyledText key={line}>{line}</StyledText>
        ))}
      </View>
      <StyledText variant="caption">
        Your other layouts, macros and goals stay as they are.
      </StyledText>
      <ActionButton title="Import" tone="primary" onPress={handleImport} />
    </Sheet>
  );
}
