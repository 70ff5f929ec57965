import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { normalizeLinkCode } from '../linkForm';

// React Native's URL class does not parse the host of a custom scheme.
const LINK_URL_PATTERN = /^siteround:\/\/link\/?\?(?:.*&)?code=([\w-]+)/i;

/**
 * Passes the code of each `siteround://link?code=` URL to `onCode`, unless the
 * phone is linked. Only the first subscriber receives the launch URL.
 */
export function useIncomingLinkCode(onCode: (code: string) => void): void {
  const { t } = useTranslation();
  const { platform, store } = useServices();

  const handleUrl = useEffectEvent((url: string) => {
    const code = LINK_URL_PATTERN.exec(url)?.[1];
    if (!code) {
      return;
    }
    if (store.getState().session) {
      showToast({ tone: 'primary', message: t('link.alreadyLinked') });
    } else {
      onCode(normalizeLinkCode(code));
    }
  });
  useEffect(() => platform.links.watchIncomingUrls(handleUrl), [platform]);
}
