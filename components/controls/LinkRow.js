import {View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import Badge from '../base/Badge';
import Icon from '../base/Icon';
import StyledText from '../base/StyledText';
import TouchTarget from '../base/TouchTarget';

/** A card row that opens or does something. `badge` holds Badge's props. */
export default function LinkRow({
  title,
  detail,
  badge,
  icon = 'chevron-right',
  ...targetProps
}) {
  return (
    <TouchTarget
      label={[title, detail, badge?.label].filter(Boolean).join(', ')}
      style={[sharedStyles.card, sharedStyles.row]}
      {...targetProps}>
      <View style={sharedStyles.textStack}>
        <StyledText variant="label">{title}</StyledText>
        {detail && <StyledText variant="caption">{detail}</StyledText>}
      </View>
      {badge && <Badge {...badge} />}
      <Icon name={icon} color="secondaryText" />
    </TouchTarget>
  );
}
