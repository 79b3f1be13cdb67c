import { THEME_COLORS } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

const CARD_TEXT = ['text', 'textMuted', 'accentText', 'success', 'warning', 'error', 'rewardText'];
const BACKGROUND_TEXT = ['white', 'onBackgroundMuted', 'cream'];
const REWARD_TEXT = ['text', 'textMuted', 'accentText', 'rewardText'];

/** Each fill lists its layers from the bottom up. A camera picture is white at worst. */
const SURFACES = [
  { fill: ['card'], textColors: CARD_TEXT },
  { fill: ['subtleFill'], textColors: CARD_TEXT },
  { fill: ['accentTint'], textColors: ['text', 'textMuted', 'accentText'] },
  { fill: ['accentFill'], textColors: ['onAccentFill'] },
  { fill: ['error'], textColors: ['onError'] },
  { fill: ['rewardStart'], textColors: REWARD_TEXT },
  { fill: ['rewardEnd'], textColors: REWARD_TEXT },
  { fill: ['shade0'], textColors: ['text', 'textMuted'] },
  { fill: ['shade1'], textColors: ['text'] },
  { fill: ['shade2'], textColors: ['text'] },
  { fill: ['shade3'], textColors: ['white'] },
  { fill: ['shade4'], textColors: ['white'] },
  { fill: ['background'], textColors: [...BACKGROUND_TEXT, 'gold'] },
  { fill: ['backgroundEnd'], textColors: [...BACKGROUND_TEXT, 'gold'] },
  { fill: ['background', 'onBackgroundFill'], textColors: BACKGROUND_TEXT },
  { fill: ['tabBar'], textColors: ['onBackgroundMuted'] },
  { fill: ['tabBar', 'onBackgroundFill'], textColors: ['white'] },
  { fill: ['indigo'], textColors: [...BACKGROUND_TEXT, 'gold'] },
  { fill: ['indigoDark'], textColors: [...BACKGROUND_TEXT, 'gold'] },
  { fill: ['indigoLight'], textColors: ['white'] },
  { fill: ['cream'], textColors: ['indigoDark'] },
  { fill: ['white'], textColors: ['indigoDark'] },
  { fill: ['gold'], textColors: ['ink', 'indigoDark'] },
  { fill: ['signalAmber'], textColors: ['ink'] },
  { fill: ['ink'], textColors: ['white'] },
  { fill: ['black'], textColors: [...BACKGROUND_TEXT, 'gold'] },
  { fill: ['videoPanel'], textColors: [...BACKGROUND_TEXT, 'signalAmber', 'signalRed'] },
  { fill: ['white', 'videoControl'], textColors: ['white', 'onBackgroundMuted'] },
  { fill: ['white', 'scrim'], textColors: ['white'] },
  { fill: ['white', 'heavyScrim'], textColors: [...BACKGROUND_TEXT, 'gold'] },
];

/** Accepts `#RRGGBB` and `rgba(r, g, b, a)`. */
function parseColor(color) {
  if (color.startsWith('#')) {
    return { channels: color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), alpha: 1 };
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return { channels: [red, green, blue], alpha };
}

function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, fillLayers) {
  const luminances = [[...fillLayers, textColor], fillLayers].map(blendLayers).map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the reference values', () => {
  expect(getContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(getContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

test.each(['light', 'dark'])('all text in the %s theme has a contrast of 4.5 or more', (theme) => {
  const colors = THEME_COLORS[theme];
  const pairs = SURFACES.flatMap(({ fill, textColors }) =>
    textColors.map((textColor) => ({
      pair: `${textColor} on ${fill.join(' + ')}`,
      contrast: getContrast(
        colors[textColor],
        fill.map((name) => colors[name]),
      ),
    })),
  );

  expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
});
