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
const INSULTING_SUFFIX =
  /^(s|y|o|ed|ers?|ing|t?ty|ties|u|you|(bag|face|head|hole|hub|lick|lord|off|shot|star|suck).*)$/;

/** Joins spelled-out words ("b.a.d"), splits camel case and removes diacritics. */
function separateWords(nickname: string): string {
  return nickname
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/(?<=(?<!\p{L})\p{L})[ ._-]+(?=\p{L}(?!\p{L}))/gu, "")
    .replace(/(?<=\p{Ll})(?=\p{Lu}\p{Ll})|_/gu, " ")
    .toLowerCase();
}

function isOffensiveMatch(text: string, startIndex: number, endIndex: number): boolean {
  const matchedText = text.slice(startIndex, endIndex + 1);
  // The matcher reads digits as letters, which makes numbers such as 455 match.
  if (!/\p{L}/u.test(matchedText)) return false;
  if (!NAME_FRAGMENT.test(matchedText)) return true;

  const prefix = text.slice(0, startIndex).replace(/^.*\P{L}/u, "");
  const suffix = text.slice(endIndex + 1).replace(/\P{L}.*$/u, "");
  const isWholeWord = prefix === "" && suffix === "";
  return isWholeWord || INSULTING_PREFIX.test(prefix) || INSULTING_SUFFIX.test(suffix);
}

export function containsProfanity(nickname: string): boolean {
  const text = separateWords(nickname);
  return matcher
    .getAllMatches(text)
    .some((match) => isOffensiveMatch(text, match.startIndex, match.endIndex));
}
