import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Input, Touchable } from '../../../components/ui';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import type { ScannedLine } from '../types';

interface ScannedLineRowProps {
  line: ScannedLine;
  lineNumber: number;
  onChange: (line: ScannedLine) => void;
}

export function ScannedLineRow({
  line: { text, isSelected },
  lineNumber,
  onChange,
}: ScannedLineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineLabel = t('stopImport.scan.lineText', { number: lineNumber });
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={text || lineLabel}
        onPress={() => onChange({ text, isSelected: !isSelected })}
        style={styles.target}
      >
        <View style={[styles.box, isSelected && styles.selectedBox]}>
          {isSelected && <Icon icon={faCheck} size={13} color="onPrimary" />}
        </View>
      </Touchable>
      <Input
        aria-label={lineLabel}
        autoCorrect={false}
        value={text}
        onChangeText={newText => onChange({ text: newText, isSelected: true })}
        style={[styles.input, !isSelected && styles.unselectedInput]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
  target: { alignItems: 'center', justifyContent: 'center' },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: radii.badge,
    borderColor: colors.onSurfaceVariant,
  },
  selectedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  input: { paddingHorizontal: 0 },
  unselectedInput: { color: colors.onSurfaceVariant },
}));
