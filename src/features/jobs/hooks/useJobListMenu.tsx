import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobSummary } from '../../../domain/job/types';
import { useJob } from '../../../hooks/useJob';
import { usePermissions } from '../../../hooks/usePermissions';
import type { MainNavigation } from '../../../navigation/types';
import { JobMenu } from '../components/JobMenu';

interface MenuState {
  jobId: string;
  isOpen: boolean;
}

function JobListMenu({
  jobId,
  ...sheetProps
}: MenuState & { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<MainNavigation>();
  const { canEdit } = usePermissions();
  const { data: job } = useJob(jobId);
  const editorAction = {
    label: t(canEdit ? 'jobActions.editPlan' : 'jobActions.viewPlan'),
    icon: canEdit ? faPen : faListOl,
    onPress: () => navigation.navigate('JobEditor', { jobId }),
  };
  return job ? (
    <JobMenu job={job} screenActions={[editorAction]} {...sheetProps} />
  ) : null;
}

/** One menu for a whole list of jobs. The caller renders `jobMenu`. */
export function useJobListMenu(): {
  openJobMenu: (job: JobSummary) => void;
  jobMenu: ReactElement | null;
} {
  const [menu, setMenu] = useState<MenuState | null>(null);
  return {
    openJobMenu: job => setMenu({ jobId: job.id, isOpen: true }),
    jobMenu: menu && (
      <JobListMenu
        key={menu.jobId}
        {...menu}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    ),
  };
}
