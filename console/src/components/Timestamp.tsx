import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoInstant } from '../../../src/domain/time/types';
import { useFormatter } from '../../../src/i18n/FormatterContext';

export function Timestamp({ instant }: { instant: IsoInstant }): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatInstant(instant);
  return (
    <time dateTime={instant}>
      {isToday(instant) ? t('shell.todayAt', { time }) : time}
    </time>
  );
}
