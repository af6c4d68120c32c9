import { darkColors, lightColors, type ColorName } from './colors';

// The formulas are those of WCAG 2.2.
function getRelativeLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'primaryTint'],
  ['onSurfaceBrand', 'surfaceBrand'],
  ['onSurfaceBrandMuted', 'surfaceBrandInset'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['primary', 'primaryTint'],
  ['success', 'successTint'],
  ['danger', 'dangerTint'],
  ['danger', 'background'],
  ['warning', 'warningTint'],
  ['info', 'infoTint'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_schemeName, colors) => {
  it.each(TEXT_COLOR_PAIRS)('gives %s on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an input border a contrast of 3', () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
