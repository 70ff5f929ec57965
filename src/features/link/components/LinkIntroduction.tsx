import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

interface LinkIntroductionProps {
  /** The company that the phone was linked to, when its session has ended. */
  previousCompanyName?: string;
}

export function LinkIntroduction({
  previousCompanyName: company,
}: LinkIntroductionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <IconTile
        size={56}
        icon={company ? faLinkSlash : faLink}
        tone={company ? 'warning' : 'primary'}
      />
      <Text role="heading" variant="display" style={styles.title}>
        {company ? t('link.relink.title') : t('link.title')}
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {company ? t('link.relink.message', { company }) : t('link.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
