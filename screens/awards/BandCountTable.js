import {StyleSheet, View} from 'react-native';
import {sharedStyles} from '../../assets/styles/shared';
import StyledText from '../../components/base/StyledText';
import {getBandLabel} from '../../utils/bands';
import {formatNumber} from '../../utils/formatting';

function TableRow({cells, variant, ...viewProps}) {
  return (
    <View style={sharedStyles.row} {...viewProps}>
      {cells.map((cell, index) => (
        <StyledText
          key={index}
          variant={variant}
          style={[sharedStyles.fill, index > 0 && styles.number]}>
          {cell}
        </StyledText>
      ))}
    </View>
  );
}

export default function BandCountTable({bandCounts}) {
  return (
    <View style={[sharedStyles.card, sharedStyles.stack]}>
      <TableRow
        cells={['Band', 'Worked', 'Confirmed']}
        variant="caption"
        aria-hidden
      />
      {bandCounts.map(({band, workedCount, confirmedCount}) => (
        <TableRow
          key={band}
          cells={[
            getBandLabel(band),
            formatNumber(workedCount),
            formatNumber(confirmedCount),
          ]}
          variant="label"
          accessible
          aria-label={`${getBandLabel(band)}: ${workedCount} worked, ${confirmedCount} confirmed`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  number: {textAlign: 'right'},
});
