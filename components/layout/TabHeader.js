import {StyleSheet, useWindowDimensions} from 'react-native';
import {GAP} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import {resetNavigation} from '../../hooks/useSessionNavigation';
import {useSessionStore} from '../../store/radioStores';
import SegmentedControl from '../controls/SegmentedControl';
import HealthChip from './HealthChip';
import ScreenHeader from './ScreenHeader';

const MIN_STACKED_HEIGHT = 500;

/** The header of a tab. In a low window its segments replace the title. */
export default function TabHeader({title, ...segmentProps}) {
  const isDisconnected = useSessionStore(({state}) => state === 'Disconnected');
  const {height} = useWindowDimensions();
  const hasSegments = Boolean(segmentProps.segments);
  const isInline = hasSegments && height < MIN_STACKED_HEIGHT;
  return (
    <>
      <ScreenHeader
        title={isInline ? null : title}
        backLabel="Back to Connect"
        onBack={isDisconnected ? () => resetNavigation('/') : null}>
        {isInline && (
          <SegmentedControl {...segmentProps} style={sharedStyles.fill} />
        )}
        <HealthChip />
      </ScreenHeader>
      {hasSegments && !isInline && (
        <SegmentedControl {...segmentProps} style={styles.segments} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: {marginBottom: GAP},
});
