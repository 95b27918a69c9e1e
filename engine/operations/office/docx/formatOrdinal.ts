const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const MAX_SYMBOLIC_VALUE = 3999;
const ALPHABETS_BY_FORMAT: Partial<Record<string, string>> = {
  lowerLetter: 'abcdefghijklmnopqrstuvwxyz',
  upperLetter: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  russianLower: 'абвгдежзиклмнопрстуфхцчшщыэюя',
  russianUpper: 'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЫЭЮЯ',
  arabicAlpha: 'أبتثجحخدذرزسشصضطظعغفقكلمنهوي',
  arabicAbjad: 'أبجدهوزحطيكلمنسعفصقرشتثخذضظغ',
  hebrew2: 'אבגדהוזחטיכלמנסעפצקרשת',
  ganada: '가나다라마바사아자차카타파하',
  aiueoFullWidth: 'アイウエオカキクケコサシスセソタチツテトナニヌネノ',
  chicago: '*†‡§',
};
const IDEOGRAPHIC_FORMAT_PATTERN = /^(chinese|japanese|taiwanese)Counting/;
const IDEOGRAPHIC_DIGITS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];
const CIRCLED_NUMBERS = '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳';

function formatRoman(value: number): string {
  let text = '';
  let remainder = value;
  for (const [numeral, numeralValue] of ROMAN_NUMERALS) {
    text += numeral.repeat(Math.floor(remainder / numeralValue));
    remainder %= numeralValue;
  }
  return text;
}

function formatIdeographic(value: number): string {
  const tens = Math.floor(value / 10);
  const tensText = tens === 0 ? '' : `${tens > 1 ? IDEOGRAPHIC_DIGITS[tens] : ''}十`;
  return tensText + IDEOGRAPHIC_DIGITS[value % 10];
}

/** Formats a list, note or page number (ECMA-376, 17.18.59). An unknown `format` is decimal. */
export function formatOrdinal(value: number, format = 'decimal'): string {
  if (format === 'none') {
    return '';
  }
  if (!Number.isInteger(value) || value < 1 || value > MAX_SYMBOLIC_VALUE) {
    return String(value);
  }
  const alphabet = ALPHABETS_BY_FORMAT[format];
  if (alphabet) {
    return alphabet[(value - 1) % alphabet.length].repeat(Math.ceil(value / alphabet.length));
  }
  if (format.endsWith('Roman')) {
    return format === 'upperRoman' ? formatRoman(value).toUpperCase() : formatRoman(value);
  }
  if (IDEOGRAPHIC_FORMAT_PATTERN.test(format) && value < 100) {
    return formatIdeographic(value);
  }
  if (format.startsWith('decimalEnclosedCircle') && value <= CIRCLED_NUMBERS.length) {
    return CIRCLED_NUMBERS[value - 1];
  }
  return String(value).padStart(format === 'decimalZero' ? 2 : 1, '0');
}
