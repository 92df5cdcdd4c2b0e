import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  if (!allowFontScaling) return props;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [style, scaledStyle] };
}

/**
 * Emulates a phone's system font size, which react-native-web lacks. As in React Native, font
 * size and line height grow up to `maxFontSizeMultiplier`, text with `allowFontScaling={false}`
 * (such as an icon) keeps its size, and `useWindowDimensions()` reports the scale.
 * Call it before the first render.
 * @param {number} fontScale 2 for a system font size of 200%.
 * @returns {void}
 */
export function applyFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}
