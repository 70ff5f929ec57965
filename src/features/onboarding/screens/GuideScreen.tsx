import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { UnlinkedScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { GuideScreenView } from './GuideScreen.view';

export function GuideScreen({
  navigation,
}: UnlinkedScreenProps<'Guide'>): ReactElement {
  const { settings } = useServices();
  const isFocused = useIsFocused();
  const [pageIndex, setPageIndex] = useState(0);

  function finishGuide(): void {
    settings.setState({ hasSeenGuide: true });
    navigation.navigate('Link');
  }

  return (
    <GuideScreenView
      pageIndex={pageIndex}
      isFocused={isFocused}
      onPageChange={setPageIndex}
      onFinish={finishGuide}
    />
  );
}
