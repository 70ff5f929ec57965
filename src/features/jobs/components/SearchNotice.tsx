import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faMagnifyingGlassLocation } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassLocation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../../components/ui';
import type { AddressSearch } from '../../../hooks/useAddressSearch';

interface SearchNoticeProps {
  text: string;
  search: AddressSearch;
}

/** Says why the search has no result, and which region it covers. */
export function SearchNotice({
  text,
  search,
}: SearchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, result, region, retry } = search;
  const regionText = region
    ? t('places.region', { region: region.name })
    : undefined;

  if (status === 'offline') {
    return (
      <Banner
        tone="warning"
        icon={faCloud}
        title={t('places.offline.title')}
        message={t('places.offline.message')}
      />
    );
  }
  if (status === 'error') {
    return (
      <Banner
        tone="error"
        icon={faCircleExclamation}
        title={t('common.errors.unreachable')}
        message={t('places.offline.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (status === 'done' && result?.status === 'failed') {
    const code = result.reason?.code ?? 'not_found';
    return (
      <Banner
        tone="neutral"
        icon={faMagnifyingGlassLocation}
        title={t(`stopImport.lookupReasons.${code}`, {
          ...result.reason,
          address: text.trim(),
        })}
        message={regionText}
      />
    );
  }
  return status === 'idle' && regionText ? (
    <Text variant="caption" color="onSurfaceVariant" align="center">
      {regionText}
    </Text>
  ) : null;
}
