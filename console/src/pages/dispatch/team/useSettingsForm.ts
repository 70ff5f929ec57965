import { zodResolver } from '@hookform/resolvers/zod';
import { readLocalStorageValue } from '@mantine/hooks';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DEFAULT_DEPARTURE_TIME,
  DEFAULT_DWELL_MIN,
} from '../../../../../src/domain/job/factories';
import { useDateParameter } from '../../../hooks/useDateParameter';
import {
  type DispatchSettings,
  type DispatchSettingsInput,
  dispatchSettingsSchema,
} from '../plan/settings';

const DEFAULT_LATEST_FINISH_TIME = '17:00';

export interface SettingsForm {
  form: UseFormReturn<DispatchSettingsInput, unknown, DispatchSettings>;
  /** Makes all settings but the date the defaults of the next dispatch. */
  saveDefaults: (settings: DispatchSettings) => void;
}

export function useSettingsForm(companyId: string): SettingsForm {
  const { t } = useTranslation();
  const [initialDate] = useDateParameter();
  const key = `siteround-console-dispatch:${companyId}`;
  const form = useForm({
    resolver: zodResolver(dispatchSettingsSchema),
    defaultValues: {
      name: t('dispatch.team.defaultName'),
      date: initialDate,
      memberIds: [],
      start: null,
      returnsToStart: true,
      departureTime: DEFAULT_DEPARTURE_TIME,
      latestFinishTime: DEFAULT_LATEST_FINISH_TIME,
      defaultDwellMin: DEFAULT_DWELL_MIN,
      ...readLocalStorageValue<Partial<DispatchSettings>>({ key }),
    },
  });
  return {
    form,
    saveDefaults: ({ date, ...defaults }) =>
      localStorage.setItem(key, JSON.stringify(defaults)),
  };
}
