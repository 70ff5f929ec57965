import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, ListCard, ListRow, Text } from '../../../components/ui';
import { computePermissions } from '../../../domain/company/permissions';
import type { Role, Scope } from '../../../domain/company/types';

const SCOPE_ROWS = [
  { flag: 'import', permission: 'canImport' },
  { flag: 'export', permission: 'canExport' },
  { flag: 'share', permission: 'canShare' },
  { flag: 'media', permission: 'canAddMedia' },
] as const;

interface ScopeCardProps {
  scope: Scope;
  memberRole: Role;
}

export function ScopeCard({ scope, memberRole }: ScopeCardProps): ReactElement {
  const { t } = useTranslation();
  // The card shows the scope alone; the contract has its own badge and banner.
  const permissions = computePermissions(
    { role: memberRole },
    { scope, contractState: 'active' },
  );
  return (
    <ListCard>
      {SCOPE_ROWS.map(({ flag, permission }) => (
        <ListRow
          key={flag}
          title={t(`company.scope.${flag}`)}
          style={styles.row}
          trailing={
            permissions[permission] ? (
              <Badge
                tone="success"
                icon={faCheck}
                label={t('company.scope.allowed')}
              />
            ) : (
              <Badge
                icon={faLock}
                label={t(
                  scope[flag]
                    ? 'company.scope.adminsOnly'
                    : 'company.scope.denied',
                )}
              />
            )
          }
        />
      ))}
      <ListRow
        title={t('company.scope.maxStopsPerJob')}
        style={styles.row}
        trailing={
          <Text variant="bodyStrong" tabular>
            {scope.maxStopsPerJob}
          </Text>
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The rows are not controls, so they need no touch target.
  row: { minHeight: 0, paddingVertical: 9 },
});
