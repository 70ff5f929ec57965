import type { TFunction } from 'i18next';
import type { Schemas } from '../../../../src/api/client';

type FieldChange = Schemas['FieldChange'];

function describeValue(
  field: string,
  value: FieldChange['newValue'],
  t: TFunction,
): string {
  if (value === null) {
    return t('audit.values.none');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'audit.values.on' : 'audit.values.off');
  }
  const defaultValue = String(value);
  switch (field) {
    case 'role':
      return t(`members.roles.${value}`, { defaultValue });
    case 'exportAudience':
      return t(`company.exportAudiences.${value}`, { defaultValue });
    default:
      return defaultValue;
  }
}

/** Returns, for example, "Stops per job: 200 → 150". */
export function describeFieldChange(
  { field, oldValue, newValue }: FieldChange,
  t: TFunction,
): string {
  const label = t(
    [`company.settings.${field}.label`, `audit.fields.${field}`],
    { defaultValue: field },
  );
  return `${label}: ${describeValue(field, oldValue, t)} → ${describeValue(field, newValue, t)}`;
}
