import { useNavigation } from '@react-navigation/native';
import type { JobSummary } from '../../../domain/job/types';
import type { MainNavigation } from '../../../navigation/types';

/** The returned function opens a draft in the editor, any other job on the map. */
export function useOpenJob(): (job: Pick<JobSummary, 'id' | 'state'>) => void {
  const navigation = useNavigation<MainNavigation>();
  return ({ id, state }) =>
    navigation.navigate(state === 'draft' ? 'JobEditor' : 'Route', {
      jobId: id,
    });
}
