import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppBarFrame, Icon, IconButton, Input } from '../../../components/ui';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { maxBarTextScale, radii, spacing } from '../../../theme/tokens';

const MAX_QUERY_LENGTH = 200;

interface SearchBarProps {
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  onBack: () => void;
}

export function SearchBar({
  label,
  placeholder,
  text,
  onChangeText,
  onSubmit,
  onBack,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppBarFrame onBack={onBack}>
      <View style={styles.box}>
        <Icon icon={faMagnifyingGlass} size={15} color="onSurfaceVariant" />
        <Input
          role="searchbox"
          aria-label={label}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          maxFontSizeMultiplier={maxBarTextScale}
          maxLength={MAX_QUERY_LENGTH}
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon={faCircleXmark}
            iconSize={16}
            color="onSurfaceVariant"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </AppBarFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.sm,
    marginRight: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  input: { paddingHorizontal: spacing.sm },
}));
