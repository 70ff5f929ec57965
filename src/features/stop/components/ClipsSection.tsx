import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ListCard, ListRow, SectionHeader } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { filterMedia } from '../stopMedia';
import type { StopDetailProps } from '../types';
import { ClipRow } from './ClipRow';
import { InlineAction } from './InlineAction';
import { PermissionBanner } from './PermissionBanner';

export function ClipsSection(props: StopDetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { stop, canAddMedia, isDenied, voiceStore } = props.state;
  const isRecording = useStore(voiceStore, voice => voice.recording !== null);
  const clips = filterMedia(stop, 'voice');
  const canRecord = canAddMedia && !isDenied.microphone;
  if (clips.length === 0 && !canAddMedia) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('media.clips.title')}
        count={clips.length || undefined}
        trailing={
          canRecord && (
            <InlineAction
              icon={faMicrophone}
              label={t('media.clips.record')}
              disabled={isRecording}
              onPress={props.actions.startRecording}
            />
          )
        }
      />
      <View style={styles.content}>
        {(clips.length > 0 || canRecord) && (
          <ListCard>
            {clips.map((clip, index) => (
              <ClipRow
                key={clip.id}
                clip={clip}
                number={index + 1}
                {...props}
              />
            ))}
            {clips.length === 0 && (
              <ListRow
                title={t('media.clips.empty')}
                titleColor="onSurfaceVariant"
              />
            )}
          </ListCard>
        )}
        <PermissionBanner permission="microphone" {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
