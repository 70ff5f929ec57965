import axios from 'axios';
import type { CompanyAccess } from '../controls/companyAccess';
import { DEMO_COMPANY } from '../data/demo';
import { PANEL_API_PATH } from '../vite/proxyPaths';

const ACCESS_PATH = `${PANEL_API_PATH}/companies/${DEMO_COMPANY.id}/access`;

export async function fetchAccess(): Promise<CompanyAccess> {
  return (await axios.get(ACCESS_PATH)).data;
}

export async function updateAccess(
  changes: Partial<CompanyAccess>,
): Promise<void> {
  await axios.patch(ACCESS_PATH, changes);
}

export async function resetDemoCompanies(): Promise<void> {
  await axios.post(`${PANEL_API_PATH}/reset`);
}
