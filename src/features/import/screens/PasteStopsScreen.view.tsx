import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppBar,
  BottomBar,
  Button,
  Screen,
  ScreenContent,
  TextField,
} from '../../../components/ui';
import { styles } from './PasteStopsScreen.styles';

interface PasteStopsViewProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBack: () => void;
}

export function PasteStopsScreenView({
  text,
  onChangeText,
  onSubmit,
  onBack,
}: PasteStopsViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t('stopImport.actions.paste')} onBack={onBack} />
      <ScreenContent>
        <TextField
          label={t('stopImport.paste.label')}
          hint={t('stopImport.paste.hint')}
          placeholder={t('stopImport.paste.placeholder')}
          multiline
          autoFocus
          autoCorrect={false}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
      </ScreenContent>
      <BottomBar>
        <Button
          label={t('stopImport.paste.submit')}
          disabled={text.trim() === ''}
          onPress={onSubmit}
        />
      </BottomBar>
    </Screen>
  );
}
