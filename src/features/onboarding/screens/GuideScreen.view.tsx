import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  BottomBar,
  Button,
  Screen,
  useBackButton,
} from '../../../components/ui';
import { GuideHeader } from '../components/GuideHeader';
import { GUIDE_PAGE_NAMES, GuidePage } from '../components/GuidePage';
import { PageIndicator } from '../components/PageIndicator';
import { styles } from './GuideScreen.styles';

interface GuideScreenViewProps {
  pageIndex: number;
  isFocused: boolean;
  onPageChange: (pageIndex: number) => void;
  onFinish: () => void;
}

export function GuideScreenView({
  pageIndex,
  isFocused,
  onPageChange,
  onFinish,
}: GuideScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const isLastPage = pageIndex === GUIDE_PAGE_NAMES.length - 1;

  function scrollToPage(index: number): void {
    const x = index * width;
    pagerRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  function alignCurrentPage(): void {
    pagerRef.current?.scrollTo({ x: pageIndex * width, animated: false });
  }

  useBackButton(isFocused && pageIndex > 0, () => scrollToPage(pageIndex - 1));

  return (
    <Screen background="surface">
      <GuideHeader onSkip={onFinish} />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={alignCurrentPage}
        onScroll={({ nativeEvent }) =>
          onPageChange(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {GUIDE_PAGE_NAMES.map((name, index) => (
          <GuidePage
            key={name}
            name={name}
            width={width}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <BottomBar style={styles.footer}>
        <PageIndicator
          pageIndex={pageIndex}
          pageCount={GUIDE_PAGE_NAMES.length}
        />
        <Button
          label={t(isLastPage ? 'onboarding.enterCode' : 'onboarding.next')}
          onPress={isLastPage ? onFinish : () => scrollToPage(pageIndex + 1)}
        />
      </BottomBar>
    </Screen>
  );
}
