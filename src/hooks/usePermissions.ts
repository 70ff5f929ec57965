import { useShallow } from 'zustand/react/shallow';
import {
  computePermissions,
  type Permissions,
} from '../domain/company/permissions';
import { useAppStore } from '../services/ServicesContext';

/** Returns what the company's contract and scope let this member do. */
export function usePermissions(): Permissions {
  return useAppStore(
    useShallow(({ session, company }) => computePermissions(session, company)),
  );
}
