import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow } from '../../../components/ui';
import type { Endpoints } from '../formSchemas';

export interface EndpointActions {
  chooseStart: () => void;
  chooseEnd: () => void;
}

interface EndpointsCardProps {
  endpoints: Endpoints;
  /** Without actions, the rows are read-only. */
  actions?: EndpointActions;
  /** Further rows. */
  children?: ReactNode;
}

export function EndpointsCard({
  endpoints: { start, endMode, end },
  actions,
  children,
}: EndpointsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        overline={t('jobs.form.start')}
        title={start?.label ?? t('jobs.form.chooseStart')}
        titleColor={start ? 'onSurface' : 'primary'}
        leading={<IconTile icon={faFlag} />}
        onPress={actions?.chooseStart}
      />
      <ListRow
        overline={t('jobs.form.end')}
        title={end?.label ?? t(`jobs.form.endModes.${endMode}`)}
        leading={<IconTile icon={faFlagCheckered} />}
        onPress={actions?.chooseEnd}
      />
      {children}
    </ListCard>
  );
}
