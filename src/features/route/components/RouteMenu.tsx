import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ui';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useEditActions } from '../hooks/useEditActions';
import type { RouteProps } from '../types';

interface RouteMenuProps extends RouteProps {
  jobActions: SheetAction[];
  isOpen: boolean;
  onClose: () => void;
}

export function RouteMenu({
  state,
  actions,
  jobActions,
  ...sheetProps
}: RouteMenuProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const editActions = useEditActions({ state, actions });
  const editorAction = {
    label: t(state.canEdit ? 'jobActions.editPlan' : 'jobActions.viewPlan'),
    icon: state.canEdit ? faPen : faListOl,
    onPress: actions.openEditor,
  };
  return (
    <ActionSheet
      title={state.job.name}
      subtitle={formatDate(state.job.date)}
      actions={[editorAction, ...editActions, ...jobActions]}
      {...sheetProps}
    />
  );
}
