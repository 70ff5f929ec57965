import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useTranslation } from 'react-i18next';
import type { IconDefinition } from '../../../components/ui';
import type { Media } from '../../../domain/job/types';
import { useAppStore, useSetting } from '../../../services/ServicesContext';
import type { Tone } from '../../../theme/tokens';

interface UploadDescription {
  label: string;
  icon: IconDefinition;
  tone: Tone;
}

const APPEARANCES = {
  queued: { icon: faClock, tone: 'warning' },
  offline: { icon: faClock, tone: 'warning' },
  wifi: { icon: faWifi, tone: 'warning' },
  uploading: { icon: faArrowUp, tone: 'primary' },
  done: { icon: faCheck, tone: 'success' },
  remote: { icon: faMobileScreen, tone: 'shared' },
  failed: { icon: faTriangleExclamation, tone: 'error' },
} as const;

export function useDescribeUpload(): (item: Media) => UploadDescription {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  const isWifi = useAppStore(state => state.isWifi);
  const needsWifi = useSetting('uploadOnWifiOnly') && !isWifi;

  function getDisplayState(item: Media): keyof typeof APPEARANCES {
    if (item.uploadState === 'queued' && needsWifi) {
      return 'wifi';
    }
    if (item.uploadState === 'queued' && !isOnline) {
      return 'offline';
    }
    const isRemote = item.uploadState === 'done' && item.remoteKey === null;
    return isRemote ? 'remote' : item.uploadState;
  }

  return item => {
    const state = getDisplayState(item);
    return { label: t(`media.upload.${state}`), ...APPEARANCES[state] };
  };
}
