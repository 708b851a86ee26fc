import uFuzzy from '@leeoniya/ufuzzy';

import { getSynonyms } from './searchWords';

/** How far a word is from a search term; a result's cost is the sum over its terms. */
export const MATCH_COSTS = { exact: 0, prefix: 1, infix: 3, typo: 4, prefixWithTypo: 6 };

const MIN_INFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 3;
const MIN_PREFIX_WITH_TYPO_LENGTH = 5;
const MAX_CACHE_SIZE = 200;

/** Finds words that begin with a term, give or take one edit at any position. */
const typoFilter = new uFuzzy({
  intraMode: 1,
  interLft: 2,
  intraRules: () => ({
    intraSlice: [0, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
});

/** The lowest cost in each matching document, by the document's index. */
export type Costs = Map<number, number>;

/** The result is cached: do not modify it. */
type WordLookup = (term: string, isTypoAllowed: boolean) => Costs;

interface TermMatch {
  words: string[];
  costs: Costs;
}

function getDirectCost(word: string, term: string): number | null {
  const position = word.indexOf(term);
  if (position === 0) return word === term ? MATCH_COSTS.exact : MATCH_COSTS.prefix;
  return position > 0 && term.length >= MIN_INFIX_LENGTH ? MATCH_COSTS.infix : null;
}

function getTypoCost(word: string, term: string): number | null {
  const isLetterOmitted = word.length === term.length + 1 && word.at(-1) === term.at(-1);
  if (word.length <= term.length || isLetterOmitted) return MATCH_COSTS.typo;
  return term.length >= MIN_PREFIX_WITH_TYPO_LENGTH ? MATCH_COSTS.prefixWithTypo : null;
}

function groupDocumentsByWord(documents: string[][]): Map<string, number[]> {
  const documentsByWord = new Map<string, number[]>();
  documents.forEach((words, documentIndex) => {
    for (const word of words.flatMap(getSynonyms)) {
      const documentIndexes = documentsByWord.get(word);
      if (documentIndexes) documentIndexes.push(documentIndex);
      else documentsByWord.set(word, [documentIndex]);
    }
  });
  return documentsByWord;
}

/** Indexes `documents`, each a list of words, so that a lookup tests each distinct word once. */
export function createWordIndex(documents: string[][]): WordLookup {
  const documentsByWord = groupDocumentsByWord(documents);
  const vocabulary = [...documentsByWord.keys()];

  function matchTerm(term: string, isTypoAllowed: boolean, candidates: string[]): TermMatch {
    const directWords = candidates.filter((word) => word.includes(term));
    const typoIndexes = isTypoAllowed ? typoFilter.filter(candidates, term) : null;
    const typoWords = typoIndexes?.map((index) => candidates[index]!) ?? [];
    const words = [...new Set([...directWords, ...typoWords])];

    const costs: Costs = new Map();
    for (const word of words) {
      const cost = getDirectCost(word, term) ?? (isTypoAllowed ? getTypoCost(word, term) : null);
      if (cost === null) continue;
      for (const documentIndex of documentsByWord.get(word)!) {
        if (cost < (costs.get(documentIndex) ?? Infinity)) costs.set(documentIndex, cost);
      }
    }
    return { words, costs };
  }

  // A keystroke repeats the earlier terms of a query and adds a letter to the last one, which can
  // match only words that it matched without that letter.
  const directCache = new Map<string, TermMatch>();
  const typoCache = new Map<string, TermMatch>();
  return (term, isTypoAllowed) => {
    const canHaveTypo = isTypoAllowed && term.length >= MIN_TYPO_LENGTH && !/\d/.test(term);
    const cache = canHaveTypo ? typoCache : directCache;
    const match =
      cache.get(term) ??
      matchTerm(term, canHaveTypo, cache.get(term.slice(0, -1))?.words ?? vocabulary);
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(term, match);
    return match.costs;
  };
}
