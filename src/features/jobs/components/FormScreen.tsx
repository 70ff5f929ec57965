import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  BottomBar,
  Button,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

export interface FormActions {
  submitForm: () => void;
  goBack: () => void;
}

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  canSubmit?: boolean;
  isSubmitting: boolean;
  actions: FormActions;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  submitLabel,
  canSubmit = true,
  isSubmitting,
  actions,
  children,
}: FormScreenProps): ReactElement {
  return (
    <Screen>
      <AppBar title={title} subtitle={subtitle} onBack={actions.goBack} />
      <ScreenContent contentContainerStyle={styles.fields}>
        {children}
      </ScreenContent>
      <BottomBar>
        <Button
          label={submitLabel}
          disabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={actions.submitForm}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.lg },
});
