import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  IconButton,
  Screen,
  ScreenContent,
  TextField,
} from '../../../components/ui';
import { CodeField } from '../components/CodeField';
import { LinkIntroduction } from '../components/LinkIntroduction';
import { type LinkFormValues, MAX_DEVICE_NAME_LENGTH } from '../linkForm';
import { styles } from './LinkScreen.styles';

export interface LinkScreenViewProps {
  control: Control<LinkFormValues>;
  /** The owner of the data that remains after the server ends a session. */
  savedAccount: { companyName: string; memberName: string } | null;
  linkError?: string;
  isLinking: boolean;
  actions: {
    submitForm: () => void;
    clearLinkError: () => void;
    openGuide: () => void;
    openTour: () => void;
    openSavedJobs: () => void;
  };
}

export function LinkScreenView({
  control,
  savedAccount,
  linkError,
  isLinking,
  actions,
}: LinkScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const code = useController({ control, name: 'code' });
  const deviceName = useController({ control, name: 'deviceName' });
  const deviceNameError = t('common.nameError', {
    max: MAX_DEVICE_NAME_LENGTH,
  });
  return (
    <Screen background="surface">
      <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
        {!savedAccount && (
          <IconButton
            icon={faChevronLeft}
            label={t('common.back')}
            onPress={() => actions.openGuide()}
          />
        )}
      </View>
      <ScreenContent contentContainerStyle={styles.content}>
        <LinkIntroduction previousCompanyName={savedAccount?.companyName} />
        <CodeField
          ref={code.field.ref}
          value={code.field.value}
          error={code.fieldState.invalid ? t('link.codeError') : linkError}
          onChange={text => {
            code.field.onChange(text);
            actions.clearLinkError();
          }}
          onSubmit={actions.submitForm}
        />
        <TextField
          ref={deviceName.field.ref}
          label={t('link.deviceName')}
          hint={t('link.deviceNameHint')}
          error={deviceName.fieldState.invalid ? deviceNameError : undefined}
          selectTextOnFocus
          enterKeyHint="go"
          value={deviceName.field.value}
          onChangeText={deviceName.field.onChange}
          onSubmitEditing={() => actions.submitForm()}
        />
        {savedAccount && (
          <Banner
            tone="success"
            icon={faCircleCheck}
            title={t('link.relink.savedTitle')}
            message={t('link.relink.savedMessage', {
              name: savedAccount.memberName,
            })}
          />
        )}
        <View style={styles.buttons}>
          <Button
            label={t('link.submit')}
            isLoading={isLinking}
            onPress={actions.submitForm}
          />
          <Button
            variant="text"
            size="compact"
            label={t(
              savedAccount ? 'link.relink.openSavedJobs' : 'link.openTour',
            )}
            disabled={isLinking}
            onPress={savedAccount ? actions.openSavedJobs : actions.openTour}
          />
        </View>
      </ScreenContent>
    </Screen>
  );
}
