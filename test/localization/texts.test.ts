import { en } from '@/locales/en';
import { ja } from '@/locales/ja';
import nativeEn from '@/locales/native/en.json';
import nativeJa from '@/locales/native/ja.json';

/** Returns `[key path, text]` for every text in `tree`. */
function listTexts(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listTexts(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree) {
  return Object.fromEntries(
    listTexts(tree).map(([key, text]) => [key, [...new Set(text.match(/%\{\w+\}/g))].sort()]),
  );
}

const TEXTS = { en: { ...en, native: nativeEn }, ja: { ...ja, native: nativeJa } };

test('English and Japanese have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(TEXTS.ja)).toEqual(getPlaceholdersByKey(TEXTS.en));
});

test.each(['en', 'ja'])('no %s text is empty', (language) => {
  expect(listTexts(TEXTS[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each([
  {
    language: 'en',
    assessmentPattern:
      /\b(techni(que|cal)|force|power(ful)?|strength|strong(er)?|rank(s|ed|ing)?|belts?|grades?|skill(s|ed)?|master(y|ed)?|expert|(good|perfect|your) form)\b/i,
    disclaimerPattern: /does not (judge|assess)/,
  },
  {
    language: 'ja',
    assessmentPattern:
      /技術|技量|威力|強さ|パワー|段位|級位|ランク|黒帯|達人|名人|上達|フォーム|腕前/,
    disclaimerPattern: /(判定|評価)しません/,
  },
])(
  '$language text mentions technique, force or rank only to disclaim judging them',
  ({ language, assessmentPattern, disclaimerPattern }) => {
    const sentences = listTexts(TEXTS[language]).flatMap(([, text]) => text.split(/[.。]/));
    const mentions = sentences.filter((sentence) => assessmentPattern.test(sentence));

    expect(mentions).not.toEqual([]);
    expect(mentions.filter((sentence) => !disclaimerPattern.test(sentence))).toEqual([]);
  },
);
