import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type ScaledSize,
  type TextProps,
} from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * Makes the browser's font size stand in for the system's text size. react-native-web reports a
 * `fontScale` of 1, scales no text and ignores `maxFontSizeMultiplier`.
 */
export function followBrowserFontSize(): void {
  reportFontScale(Dimensions.get('window'));
  // This listener is the first, so the app's listeners receive the scale.
  Dimensions.addEventListener('change', ({ window }) => reportFontScale(window));
  scaleFonts(Text);
  scaleFonts(TextInput);
}

function reportFontScale(dimensions: ScaledSize): void {
  const { fontSize } = getComputedStyle(document.documentElement);
  dimensions.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX;
}

function scaleFonts(component: object): void {
  if (!('render' in component) || typeof component.render !== 'function') {
    throw new TypeError('component is not the result of forwardRef');
  }
  const { render } = component;
  component.render = (props: TextProps, ref: unknown): unknown =>
    render({ ...props, style: [props.style, getScaledFontStyle(props)] }, ref);
}

function getScaledFontStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): Record<string, string> {
  const flatStyle = StyleSheet.flatten(style);
  const scaledStyle: Record<string, string> = {};
  for (const property of ['fontSize', 'lineHeight'] as const) {
    const sizePx = flatStyle[property];
    if (sizePx && allowFontScaling) {
      const scaledSize = `${sizePx / DEFAULT_FONT_SIZE_PX}rem`;
      scaledStyle[property] = maxFontSizeMultiplier
        ? `min(${scaledSize}, ${sizePx * maxFontSizeMultiplier}px)`
        : scaledSize;
    }
  }
  return scaledStyle;
}
