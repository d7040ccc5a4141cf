import {COLORS} from '../../assets/constants/colors';

const DARK_FILLS = ['background', 'surface', 'raisedSurface'];
const COLOR_PAIRS = [
  ...['text', 'secondaryText', 'errorText', 'accent'].flatMap(text =>
    DARK_FILLS.map(fill => [text, fill]),
  ),
  ...['accent', 'information', 'success', 'warning', 'danger'].map(fill => [
    'inverseText',
    fill,
  ]),
  ['text', 'deepDanger'],
];

// The relative luminance of WCAG 2.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(COLOR_PAIRS)(
  '%s on %s has a contrast of at least 4.5',
  (text, fill) => {
    const luminances = [COLORS[text], COLORS[fill]].map(computeLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
