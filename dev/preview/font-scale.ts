import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (fontSize === undefined || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the phone's text size setting, which react-native-web does not have. */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
