import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../base/Icon';
import TouchTarget from '../base/TouchTarget';

export default function IconButton({
  icon,
  color = 'secondaryText',
  ...targetProps
}) {
  return (
    <TouchTarget style={sharedStyles.centered} {...targetProps}>
      <Icon name={icon} color={color} />
    </TouchTarget>
  );
}
