import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, Text } from '../../../components/ui';

const CREDITS = [
  {
    subject: 'mapData',
    source: '© OpenStreetMap contributors · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    subject: 'worldOutline',
    source: 'Natural Earth',
    url: 'https://www.naturalearthdata.com',
  },
  { subject: 'routing', source: 'OSRM', url: 'https://project-osrm.org' },
  {
    subject: 'mapRenderer',
    source: 'MapLibre GL JS',
    url: 'https://maplibre.org',
  },
  {
    subject: 'icons',
    source: 'Font Awesome Free · CC BY 4.0',
    url: 'https://fontawesome.com/license/free',
  },
  {
    subject: 'typeface',
    source: 'Pretendard · SIL OFL 1.1',
    url: 'https://github.com/orioncactus/pretendard',
  },
] as const;

interface AboutCardProps {
  appVersion: string;
  onOpenUrl: (url: string) => void;
}

export function AboutCard({
  appVersion,
  onOpenUrl,
}: AboutCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        title={t('settings.version')}
        isTitleStrong
        trailing={<Text color="onSurfaceVariant">{appVersion}</Text>}
      />
      {CREDITS.map(({ subject, source, url }) => (
        <ListRow
          key={subject}
          role="link"
          title={t(`settings.credits.${subject}`)}
          subtitle={source}
          trailing={
            <Icon
              icon={faArrowUpRightFromSquare}
              size={13}
              color="onSurfaceVariant"
            />
          }
          onPress={() => onOpenUrl(url)}
        />
      ))}
    </ListCard>
  );
}
