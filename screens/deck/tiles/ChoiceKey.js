import {memo} from 'react';
import KeyButton from '../../../components/controls/KeyButton';

/** One of a tile's exclusive keys. A selection renders only the two it changes. */
function ChoiceKey({value, onSelect, ...keyProps}) {
  return (
    <KeyButton role="radio" onPress={() => onSelect(value)} {...keyProps} />
  );
}

export default memo(ChoiceKey);
