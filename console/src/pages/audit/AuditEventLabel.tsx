import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faShare } from '@fortawesome/free-solid-svg-icons/faShare';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { faUserPen } from '@fortawesome/free-solid-svg-icons/faUserPen';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../../src/theme/tokens';
import type { AuditEvent } from '../../api/audit';
import { IconTile } from '../../components/IconTile';
import { ItemLabel } from '../../components/ItemLabel';
import { describeFieldChange } from './describeFieldChange';

const ACTION_ICONS: Record<
  AuditEvent['action'],
  { icon: IconDefinition; tone: Tone }
> = {
  company_created: { icon: faBuilding, tone: 'success' },
  company_updated: { icon: faSliders, tone: 'primary' },
  member_added: { icon: faUserPlus, tone: 'success' },
  member_updated: { icon: faUserPen, tone: 'primary' },
  member_removed: { icon: faUserMinus, tone: 'error' },
  invitation_sent: { icon: faEnvelope, tone: 'shared' },
  password_set: { icon: faKey, tone: 'warning' },
  link_code_created: { icon: faLink, tone: 'primary' },
  link_code_revoked: { icon: faLinkSlash, tone: 'error' },
  device_linked: { icon: faMobileScreen, tone: 'success' },
  device_unlinked: { icon: faMobileScreen, tone: 'neutral' },
  device_revoked: { icon: faMobileScreen, tone: 'error' },
  jobs_dispatched: { icon: faRoute, tone: 'success' },
  job_reassigned: { icon: faShare, tone: 'shared' },
  job_exported: { icon: faDownload, tone: 'neutral' },
  job_deleted: { icon: faTrash, tone: 'error' },
};

export function AuditEventLabel({
  event,
}: {
  event: AuditEvent;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemLabel
      leading={<IconTile {...ACTION_ICONS[event.action]} />}
      title={t(`audit.actions.${event.action}`, { subject: event.subject })}
      caption={event.changes.map(change => (
        <div key={change.field}>{describeFieldChange(change, t)}</div>
      ))}
    />
  );
}
