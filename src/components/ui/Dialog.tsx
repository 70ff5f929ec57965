import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Called for the backdrop and for Android's back button. */
  onClose: () => void;
  /** The dialog's buttons. */
  children: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <Modal
        visible={isOpen}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, paddingTop: spacing.md },
}));
