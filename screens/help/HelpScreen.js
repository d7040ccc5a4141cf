import {router} from 'expo-router';
import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/spacing';
import {sharedStyles} from '../../assets/styles/shared';
import StatusDot from '../../components/base/StatusDot';
import ActionButton from '../../components/controls/ActionButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import {useElementSize} from '../../hooks/useElementSize';
import HelpPage from './HelpPage';
import {HELP_PAGES} from './helpPages';

export default function HelpScreen() {
  const [{width, height}, handleLayout] = useElementSize(useWindowDimensions());
  const [pageIndex, setPageIndex] = useState(0);
  const pagerRef = useRef(null);
  const isLastPage = pageIndex === HELP_PAGES.length - 1;

  function showNextPage() {
    pagerRef.current.scrollTo({x: (pageIndex + 1) * width, animated: false});
    setPageIndex(pageIndex + 1);
  }

  return (
    <Screen hasTabBar={false}>
      <ScreenHeader title="Help" onBack={router.back} />
      <ScrollView
        ref={pagerRef}
        style={sharedStyles.fill}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onContentSizeChange={() =>
          pagerRef.current?.scrollTo({x: pageIndex * width, animated: false})
        }
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {HELP_PAGES.map((page, index) => (
          <HelpPage
            key={page.title}
            page={page}
            size={{width, height}}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <View style={[sharedStyles.row, styles.footer]}>
        <View
          accessible
          aria-label={`Page ${pageIndex + 1} of ${HELP_PAGES.length}`}
          style={[sharedStyles.row, sharedStyles.fill]}>
          {HELP_PAGES.map(({title}, index) => (
            <StatusDot
              key={title}
              color={index === pageIndex ? 'accent' : 'track'}
            />
          ))}
        </View>
        <ActionButton
          title={isLastPage ? 'Done' : 'Next'}
          tone="primary"
          onPress={isLastPage ? router.back : showNextPage}
          style={sharedStyles.fill}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {paddingBottom: SCREEN_PADDING},
});
