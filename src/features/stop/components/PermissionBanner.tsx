import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faMicrophoneSlash } from '@fortawesome/free-solid-svg-icons/faMicrophoneSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import type { CapturePermission, StopDetailProps } from '../types';

const ICONS = {
  camera: faCamera,
  photos: faImages,
  microphone: faMicrophoneSlash,
};

/** Links to the system settings in place of the control of a denied permission. */
export function PermissionBanner({
  permission,
  state,
  actions,
}: StopDetailProps & { permission: CapturePermission }): ReactElement | null {
  const { t } = useTranslation();
  return state.canAddMedia && state.isDenied[permission] ? (
    <Banner
      tone="neutral"
      icon={ICONS[permission]}
      title={t(`media.denied.${permission}`)}
      action={{
        label: t('common.openSettings'),
        onPress: actions.openSettings,
      }}
    />
  ) : null;
}
