import ChoiceField from '../components/controls/ChoiceField';
import Sheet from '../components/layout/Sheet';

/** A single choice that closes on selection. Other props go to ChoiceField. */
export default function ChoiceSheet({
  title,
  onSelect,
  onClose,
  children,
  ...fieldProps
}) {
  function selectOption(option) {
    onClose();
    onSelect(option);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <ChoiceField {...fieldProps} onChange={selectOption} />
    </Sheet>
  );
}
