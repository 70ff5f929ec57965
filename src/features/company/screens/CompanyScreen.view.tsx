import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessBanner } from '../../../components/common/AccessBanner';
import {
  AppBar,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  SectionHeader,
  Text,
} from '../../../components/ui';
import type { Company, Member } from '../../../domain/company/types';
import { CompanyCard } from '../components/CompanyCard';
import { ScopeCard } from '../components/ScopeCard';
import { SyncCard, type SyncCardProps } from '../components/SyncCard';
import { styles } from './CompanyScreen.styles';

interface CompanyScreenViewProps extends SyncCardProps {
  company: Company;
  member: Member;
  actions: SyncCardProps['actions'] & {
    openSettings: () => void;
    openUnlinkDialog: () => void;
  };
}

export function CompanyScreenView({
  company,
  member,
  syncStatus,
  canEdit,
  actions,
}: CompanyScreenViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t('common.tabs.company')} />
      <ScreenContent contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <AccessBanner />
          <CompanyCard company={company} memberRole={member.role} />
          <SyncCard
            syncStatus={syncStatus}
            canEdit={canEdit}
            actions={actions}
          />
        </View>
        <SectionHeader title={t('company.scope.title')} />
        <ScopeCard scope={company.scope} memberRole={member.role} />
        <SectionHeader
          title={t('company.thisPhone')}
          trailing={
            <Text
              variant="caption"
              color="onSurfaceVariant"
              style={styles.memberName}
            >
              {t('company.linkedAs', { name: member.name })}
            </Text>
          }
        />
        <ListCard>
          <ListRow
            title={t('settings.title')}
            onPress={() => actions.openSettings()}
          />
          <ListRow
            title={t('company.unlink.label')}
            titleColor="error"
            isTitleStrong
            trailing={null}
            onPress={() => actions.openUnlinkDialog()}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
