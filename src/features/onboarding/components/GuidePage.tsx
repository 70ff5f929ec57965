import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, useAnnouncement } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';
import { LinkCodeScene } from './scenes/LinkCodeScene';
import { OfflineScene } from './scenes/OfflineScene';
import { PermissionsScene } from './scenes/PermissionsScene';

export const GUIDE_PAGE_NAMES = ['linkCode', 'permissions', 'offline'] as const;

const SCENE_BY_PAGE = {
  linkCode: <LinkCodeScene />,
  permissions: <PermissionsScene />,
  offline: <OfflineScene />,
};

interface GuidePageProps {
  name: (typeof GUIDE_PAGE_NAMES)[number];
  width: number;
  isCurrent: boolean;
}

export function GuidePage({
  name,
  width,
  isCurrent,
}: GuidePageProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`onboarding.pages.${name}.title`);
  useAnnouncement(isCurrent ? title : undefined);
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      alwaysBounceVertical={false}
      style={{ width }}
      contentContainerStyle={styles.content}
    >
      {SCENE_BY_PAGE[name]}
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {t(`onboarding.pages.${name}.message`)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  title: { marginTop: spacing.lg },
});
