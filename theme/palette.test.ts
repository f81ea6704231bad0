import { DAY, GRADE_FILLS, LEVEL_HUES, NIGHT, ON_GRADE } from './palette';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(text, ground) {
  const [dark, light] = [luminance(channels(text)), luminance(ground)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each([
  ['day', DAY],
  ['night', NIGHT],
])('by %s', (_name, palette) => {
  const grounds = [palette.canvas, palette.card, palette.inset].map(channels);

  it.each(['text', 'secondary', 'caption', 'vermilionText', 'caution', 'good'])('%s text reaches 4.5:1', (tone) => {
    for (const ground of grounds) expect(contrast(palette[tone], ground)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(LEVEL_HUES))('the %s chip reaches 4.5:1', (level, hue) => {
    for (const ground of grounds) {
      const fill = channels(hue).map((value, nth) => value * 0.18 + ground[nth] * 0.82);
      expect(contrast(palette.levelLabels[level], fill)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it('labels on fills reach 4.5:1', () => {
    const pairs = [
      [palette.onButton, palette.button],
      [palette.onVermilion, palette.vermilion],
      [palette.card, palette.good],
      ...Object.values(GRADE_FILLS).map((fill) => [ON_GRADE, fill]),
    ];
    for (const [label, fill] of pairs) expect(contrast(label, channels(fill))).toBeGreaterThanOrEqual(4.5);
  });
});
