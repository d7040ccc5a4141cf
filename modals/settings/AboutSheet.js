import {View} from 'react-native';
import {APP_TITLE} from '../../assets/constants/about';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import Sheet from '../../components/layout/Sheet';

const SECTIONS = {
  Privacy:
    'There are no accounts, ads or analytics. Your records stay on this device. ShackDial talks only to your radio, your spot feed and your own logbook.',
  'Independent software':
    'ShackDial is made for FlexRadio FLEX-6000, FLEX-8000 and Aurora radios. It is not affiliated with or endorsed by FlexRadio, which owns those names.',
  Credits:
    'Callsign lookup uses the Ham2K libraries and the Big CTY country file by Jim Reisert, AD1C. The typeface is Raleway (SIL Open Font License). The icons are Material Icons (Apache License 2.0).',
};

export default function AboutSheet({onClose}) {
  return (
    <Sheet title={APP_TITLE} onClose={onClose}>
      {Object.entries(SECTIONS).map(([title, text]) => (
        <View key={title} style={[sharedStyles.card, sharedStyles.stack]}>
          <StyledText variant="label" role="heading">
            {title}
          </StyledText>
          <StyledText color="secondaryText">{text}</StyledText>
        </View>
      ))}
    </Sheet>
  );
}
