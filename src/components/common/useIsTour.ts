import { useAppStore } from '../../services/ServicesContext';

/** Without a member, jobs are reachable only through the tour. */
export function useIsTour(): boolean {
  return useAppStore(state => state.member === null);
}
