import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from "obscenity";

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .addPhrase((phrase) => phrase.addPattern(pattern`hitler`).addPattern(pattern`|nazi|`));

const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

// These occur inside ordinary names: Annalise, Anusha, Cummings, Dickson, Fagerström, Fukuda,
// Shital, Slutsky. They count only as a whole word, or together with an insulting affix.
const NAME_FRAGMENT =
  /^(ann?al|anus|arse|ass|cock|cum|dick|dyke|fag|fuk|penis|piss|porn|rape|sex|shit|slut|tit|wank)$/;
const INSULTING_PREFIX = /(big|bull|dip|dumb|huge|jack|my|suck|your)$/;
const INSULTING_ENDING = /^(s|y|o|u|ed|ers?|ing|gy|g?ots?|t?ty|ties|you)$/;
const INSULTING_SUFFIX =
  /^(bag|butt|face|hat|head|hole|hub|lick|lord|off|sex|shot|slut|stain|star|suck|wad|wipe)/;

/** Removes diacritics and joins spelled-out words ("b.a.d"). */
function simplifySpelling(nickname: string): string {
  return nickname
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/(?<=(?<!\p{L})\p{L})[ ._-]+(?=\p{L}(?!\p{L}))/gu, "")
    .replaceAll("_", " ");
}

function splitCamelCase(text: string): string {
  return text.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, " ");
}

function isOffensiveMatch(text: string, startIndex: number, endIndex: number): boolean {
  const matchedText = text.slice(startIndex, endIndex + 1);
  // The matcher reads digits as letters, which makes numbers such as 455 match.
  if (!/\p{L}/u.test(matchedText)) return false;
  if (!NAME_FRAGMENT.test(matchedText)) return true;

  const prefix = text.slice(0, startIndex).replace(/^.*\P{L}/u, "");
  const suffix = text.slice(endIndex + 1).replace(/\P{L}.*$/u, "");
  const isWholeWord = prefix === "" && suffix === "";
  return (
    isWholeWord ||
    INSULTING_PREFIX.test(prefix) ||
    INSULTING_ENDING.test(suffix) ||
    INSULTING_SUFFIX.test(suffix)
  );
}

function hasOffensiveMatch(text: string): boolean {
  return matcher
    .getAllMatches(text)
    .some((match) => isOffensiveMatch(text, match.startIndex, match.endIndex));
}

export function containsProfanity(nickname: string): boolean {
  const text = simplifySpelling(nickname);
  return [text, splitCamelCase(text)].some((variant) => hasOffensiveMatch(variant.toLowerCase()));
}
