import { buildTheme } from 'src/theme';
import { ACCENTS, STYLES } from 'src/types/preferences';

const luminance = hex => {
  expect(hex).toMatch(/^#[0-9a-f]{6}$/i);
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (one, other) => {
  const [darker, lighter] = [luminance(one), luminance(other)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
};

/** Every ink with the backgrounds that it may be drawn on. */
const pairingsOf = ({ page, card, raised, well, hues, hero }) => {
  const neutral = [page, card, raised, well];
  const tints = hue => [hue.wash, ...hue.tile];
  const everyTint = Object.values(hues).flatMap(tints);
  return {
    strong: [...neutral, ...everyTint],
    soft: [...neutral, ...everyTint],
    faint: neutral,
    onFill: Object.values(hues).map(hue => hue.fill),
    hero: [...hero.stops, hero.chip],
    heroSoft: hero.stops,
    ...Object.fromEntries(
      Object.entries(hues).map(([name, hue]) => [
        name,
        [...neutral, ...tints(hue)],
      ]),
    ),
  };
};

const THEMES = ['light', 'dark'].flatMap(mode =>
  ACCENTS.flatMap(accent =>
    STYLES.map(style => ({ mode, accent, style, language: 'en' })),
  ),
);

test('the measure agrees with WCAG, and there are 42 distinct themes', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
  expect(
    new Set(THEMES.map(theme => JSON.stringify(buildTheme(theme).colors))).size,
  ).toBe(42);
});

test.each(THEMES)(
  '$mode $accent $style: text has 4.5:1 and outlines 3:1',
  appearance => {
    const { colors } = buildTheme(appearance);
    const pairings = pairingsOf(colors);
    expect(Object.keys(pairings).sort()).toEqual(
      Object.keys(colors.ink).sort(),
    );

    const tooFaint = Object.entries(pairings).flatMap(([ink, backgrounds]) =>
      backgrounds
        .map(background => [background, contrast(colors.ink[ink], background)])
        .filter(([, ratio]) => ratio < 4.5)
        .map(
          ([background, ratio]) =>
            `${ink} on ${background}: ${ratio.toFixed(2)}`,
        ),
    );
    expect(tooFaint).toEqual([]);
    for (const background of [
      colors.page,
      colors.card,
      colors.raised,
      colors.well,
    ]) {
      expect(contrast(colors.outline, background)).toBeGreaterThanOrEqual(3);
    }
  },
);
