import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  if (textScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const factor = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates the system text size, which react-native-web ignores. Returns a
 * setter that applies to text mounted after the call.
 */
export function emulateTextScale(): (textScale: number) => void {
  let currentScale = 1;

  for (const component of [Text, TextInput]) {
    const forwardRefComponent = component as unknown as ForwardRefComponent;
    const { render } = forwardRefComponent;
    forwardRefComponent.render = (props, ref) =>
      render(scaleTextProps(props, currentScale), ref);
  }

  function setTextScale(textScale: number): void {
    currentScale = textScale;
    Dimensions.get('window').fontScale = textScale;
  }

  Dimensions.addEventListener('change', () => setTextScale(currentScale));
  return setTextScale;
}
