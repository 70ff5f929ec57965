import {
  Anchor,
  Button,
  Checkbox,
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  Input,
  Menu,
  Modal,
  Notification,
  NumberInput,
  Pagination,
  Paper,
  PasswordInput,
  Progress,
  Radio,
  rem,
  SegmentedControl,
  Select,
  Skeleton,
  Switch,
  TextInput,
  type VariantColorsResolver,
} from '@mantine/core';
import {
  darkColors,
  floatingShadow,
  lightColors,
  radii,
  spacing,
  type TextVariant,
  tones,
  transitionDurationMs,
  typography,
} from '../../../src/theme/tokens';
import classes from './components.module.css';

const controlDefaults = { defaultProps: { size: 'md' } } as const;

const toneColors = Object.fromEntries(
  Object.entries(tones).map(([tone, { foreground }]) => [
    tone,
    colorsTuple(lightColors[foreground]),
  ]),
);

const resolveVariantColors: VariantColorsResolver = input => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled'
    ? { ...colors, color: 'var(--color-onPrimary)' }
    : colors;
};

function getHeadingSize(variant: TextVariant) {
  const { fontSize, lineHeight } = typography[variant];
  return { fontSize: rem(fontSize), lineHeight: rem(lineHeight) };
}

/** Every tone of the tokens is also a Mantine colour: `<Button color="error">`. */
export const theme = createTheme({
  primaryColor: 'primary',
  black: lightColors.onSurface,
  colors: {
    ...toneColors,
    // Mantine's dark scheme reads text, borders and surfaces from these indexes.
    dark: [
      darkColors.onSurface,
      darkColors.onSurfaceVariant,
      darkColors.onSurfaceVariant,
      darkColors.onSurfaceVariant,
      darkColors.outline,
      darkColors.outlineVariant,
      darkColors.surface,
      darkColors.surface,
      darkColors.background,
      darkColors.background,
    ],
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: "'Pretendard Variable', system-ui, sans-serif",
  fontSizes: {
    xs: rem(typography.label.fontSize),
    sm: rem(typography.caption.fontSize),
    md: rem(typography.body.fontSize),
    lg: rem(typography.title.fontSize),
    xl: rem(typography.headline.fontSize),
  },
  headings: {
    sizes: {
      h1: getHeadingSize('display'),
      h2: getHeadingSize('title'),
      h3: getHeadingSize('bodyStrong'),
    },
  },
  spacing: Object.fromEntries(
    Object.entries(spacing).map(([name, size]) => [name, rem(size)]),
  ),
  radius: {
    sm: rem(radii.badge),
    md: rem(radii.tile),
    lg: rem(radii.card),
    xl: rem(radii.sheet),
  },
  defaultRadius: 'md',
  shadows: { md: floatingShadow },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Anchor: Anchor.extend({ defaultProps: { fw: 600 } }),
    Button: Button.extend(controlDefaults),
    Checkbox: Checkbox.extend({
      defaultProps: { radius: 'sm', iconColor: 'var(--color-onPrimary)' },
    }),
    InputWrapper: Input.Wrapper.extend({
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
      classNames: {
        label: classes.fieldLabel,
        description: classes.fieldMessage,
        error: classes.fieldMessage,
      },
    }),
    Menu: Menu.extend({
      defaultProps: { shadow: 'md', withInitialFocusPlaceholder: false },
      classNames: { item: classes.option },
    }),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'xl',
        withCloseButton: false,
        transitionProps: { duration: transitionDurationMs },
      },
      classNames: {
        title: classes.modalTitle,
        header: classes.modalHeader,
        overlay: classes.scrim,
      },
    }),
    Notification: Notification.extend({
      classNames: { root: classes.toast, description: classes.toastMessage },
    }),
    NumberInput: NumberInput.extend(controlDefaults),
    Pagination: Pagination.extend({ classNames: { root: classes.pagination } }),
    Paper: Paper.extend({
      defaultProps: { radius: 'lg' },
      classNames: { root: classes.card },
    }),
    PasswordInput: PasswordInput.extend(controlDefaults),
    Progress: Progress.extend({
      defaultProps: { bg: 'var(--color-outlineVariant)' },
    }),
    Radio: Radio.extend({
      defaultProps: { iconColor: 'var(--color-onPrimary)' },
    }),
    SegmentedControl: SegmentedControl.extend({
      defaultProps: { color: 'primary', withItemsBorders: false },
      classNames: { root: classes.segments, label: classes.segmentLabel },
    }),
    Select: Select.extend({
      ...controlDefaults,
      classNames: { option: classes.option },
    }),
    Skeleton: Skeleton.extend({ defaultProps: { radius: 'sm' } }),
    Switch: Switch.extend({
      defaultProps: { size: 'md', withThumbIndicator: false },
      classNames: { track: classes.switchTrack },
    }),
    TextInput: TextInput.extend(controlDefaults),
  },
});
