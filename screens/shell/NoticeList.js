import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS} from '../../assets/constants/colors';
import {CARD_RADIUS, GAP, TAB_BAR_HEIGHT} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import Icon from '../../components/base/Icon';
import StyledText from '../../components/base/StyledText';
import ActionButton from '../../components/controls/ActionButton';
import IconButton from '../../components/controls/IconButton';
import {dismissNotice, useNoticeStore} from '../../store/useNoticeStore';

const DISPLAY_MS = 5000;
const DISPLAY_WITH_ACTIONS_MS = 15_000;
const TOP_OFFSET = 28;
const TONE_ICONS = {
  info: {name: 'check-circle', color: 'success'},
  error: {name: 'error', color: 'errorText'},
};

function Notice({id, message, tone, actions, isPersistent}) {
  const displayMs = actions.length > 0 ? DISPLAY_WITH_ACTIONS_MS : DISPLAY_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    if (!isPersistent) {
      const timer = setTimeout(() => dismissNotice(id), displayMs);
      return () => clearTimeout(timer);
    }
  }, [id, message, isPersistent, displayMs]);

  function runAction({onPress}) {
    dismissNotice(id);
    onPress();
  }

  return (
    <View style={styles.notice}>
      <View style={sharedStyles.row}>
        <Icon {...TONE_ICONS[tone]} size={20} />
        <StyledText role="alert" style={styles.message}>
          {message}
        </StyledText>
        <IconButton
          icon="close"
          label="Dismiss"
          onPress={() => dismissNotice(id)}
        />
      </View>
      {actions.length > 0 && (
        <View style={[sharedStyles.row, styles.actions]}>
          {actions.map((action, index) => (
            <ActionButton
              key={action.label}
              title={action.label}
              tone={index === 0 ? 'secondary' : 'primary'}
              isCompact
              onPress={() => runAction(action)}
              style={sharedStyles.fill}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Messages above the tab bar, or at the top while a sheet is open. */
export default function NoticeList({isAtTop}) {
  const notices = useNoticeStore(state => state.notices);
  const insets = useSafeAreaInsets();
  const position = isAtTop
    ? {top: insets.top + TOP_OFFSET}
    : {bottom: insets.bottom + TAB_BAR_HEIGHT + GAP};
  return (
    <View style={[styles.list, position]}>
      {notices.map(notice => (
        <Notice key={notice.id} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    alignItems: 'center',
    gap: GAP,
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: 440,
    paddingLeft: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: COLORS.track,
    backgroundColor: COLORS.background,
    boxShadow: '0 4px 16px rgba(0,0,0,0.6)',
  },
  message: {flex: 1, paddingVertical: GAP},
  actions: {paddingRight: 12, paddingBottom: GAP},
});
