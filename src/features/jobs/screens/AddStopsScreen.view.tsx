import { faLocationPinLock } from '@fortawesome/free-solid-svg-icons/faLocationPinLock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { StopMarker } from '../../../components/common/StopMarker';
import {
  AppBar,
  BottomBar,
  Button,
  EmptyState,
  Screen,
  ScreenContent,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import type { Stop } from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { maxBarTextScale } from '../../../theme/tokens';
import { styles } from './AddStopsScreen.styles';

interface AddedStopBarProps {
  stop: Stop;
  stopCount: number;
  onEditStop: () => void;
  onDone: () => void;
}

/** Confirms the last added stop, while the search stays open for the next. */
export function AddedStopBar({
  stop,
  stopCount,
  onEditStop,
  onDone,
}: AddedStopBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatter();
  const addedText = t('jobEditor.addStops.added', { number: stop.seq + 1 });
  useAnnouncement(addedText);
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <StopMarker stop={stop} />
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={maxBarTextScale}
          >
            {stop.place.label}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={maxBarTextScale}
          >
            {joinDetails([addedText, formatWindow(stop)])}
          </Text>
        </View>
        <Button
          variant="text"
          size="compact"
          label={t('jobEditor.addStops.setWindow')}
          onPress={onEditStop}
        />
      </View>
      <Button
        label={t('jobEditor.addStops.done', { count: stopCount })}
        onPress={onDone}
      />
    </BottomBar>
  );
}

interface StopLimitViewProps {
  maxStopCount: number;
  footer?: ReactNode;
  onBack: () => void;
}

export function StopLimitView({
  maxStopCount,
  footer,
  onBack,
}: StopLimitViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t('jobEditor.addAddress')} onBack={onBack} />
      <ScreenContent>
        <EmptyState
          tone="warning"
          icon={faLocationPinLock}
          title={t('jobEditor.addStops.limitTitle')}
          message={t('common.stopLimit', {
            count: maxStopCount,
          })}
        >
          {!footer && <Button label={t('common.close')} onPress={onBack} />}
        </EmptyState>
      </ScreenContent>
      {footer}
    </Screen>
  );
}
