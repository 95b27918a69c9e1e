import { applyStyle, toPx } from './elements';

const TEXT_SCALES = [0.95, 0.9, 0.85, 0.8, 0.7, 0.6, 0.5];
// Line boxes are taller than their glyphs, so text may exceed its shape a little and still fit.
const MAX_OVERFLOW_RATIO = 1.1;

/** Shrinks the text of a connected flex column that it overflows, re-wrapping it at each step. */
export function fitText(textBox: HTMLElement): void {
  const { offsetWidth: width, offsetHeight: height } = textBox;
  const { transform, justifyContent } = textBox.style;
  // `scrollHeight` does not count what overflows at the top.
  textBox.style.justifyContent = 'flex-start';
  for (const scale of TEXT_SCALES) {
    if (height === 0 || textBox.scrollHeight <= textBox.offsetHeight * MAX_OVERFLOW_RATIO) {
      break;
    }
    applyStyle(textBox, {
      width: toPx(width / scale),
      height: toPx(height / scale),
      margin: `${toPx((height - height / scale) / 2)} ${toPx((width - width / scale) / 2)}`,
      transform: `${transform} scale(${scale})`,
    });
  }
  textBox.style.justifyContent = justifyContent;
}
