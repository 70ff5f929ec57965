import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** Small text above the title, such as a field name. */
  overline?: string;
  subtitle?: string;
  titleColor?: ColorName;
  isTitleStrong?: boolean;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  overline,
  subtitle,
  titleColor,
  isTitleStrong = Boolean(overline ?? subtitle),
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {overline ? (
          <Text variant="label" color="onSurfaceVariant">
            {overline}
          </Text>
        ) : null}
        <Text
          variant={isTitleStrong ? 'bodyStrong' : 'body'}
          color={titleColor}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
      {trailing === undefined && (
        <Icon icon={faChevronRight} size={13} color="onSurfaceVariant" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
