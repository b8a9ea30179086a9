import MiniSearch from "minisearch";

import { foldText } from "@/lib/formatting";

import { type Catalog, pickRecords } from "./catalog";

const MAX_RESULT_COUNT = 6;
const MIN_FUZZY_WORD_LENGTH = 5;
/** Results that score below this share of the best one are left out. */
const MIN_RELATIVE_SCORE = 0.2;

type SearchDocument = { id: string; title: string; keywords: string; text: string };

function createSearcher(documents: SearchDocument[]): (query: string) => string[] {
  const index = new MiniSearch<SearchDocument>({
    fields: ["title", "keywords", "text"],
    processTerm: (word) => (word.length > 1 ? foldText(word) : null),
    searchOptions: {
      boost: { title: 4, keywords: 2 },
      prefix: true,
      fuzzy: (word) => word.length >= MIN_FUZZY_WORD_LENGTH && 0.25,
    },
  });
  index.addAll(documents);

  return function findIds(query) {
    const results = index.search(query).slice(0, MAX_RESULT_COUNT);
    const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
    return results.filter(({ score }) => score >= minScore).map(({ id }) => id);
  };
}

/** Searches the cached catalog, offline, ignoring accents and small typing mistakes. */
export function createCatalogSearch({ procedures, terms }: Catalog) {
  const findProcedureCodes = createSearcher(
    [...procedures.values()].map(({ code, title, keywords, summary }) => ({
      id: code,
      title,
      keywords,
      text: summary,
    })),
  );
  const findTermKeys = createSearcher(
    [...terms.values()].map(({ key, term, aliases, explanation }) => ({
      id: key,
      title: term,
      keywords: aliases.join(" "),
      text: explanation,
    })),
  );

  return function searchCatalog(query: string) {
    return {
      procedures: pickRecords(procedures, findProcedureCodes(query)),
      terms: pickRecords(terms, findTermKeys(query)),
    };
  };
}
