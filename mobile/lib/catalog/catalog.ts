import { createContext, useContext } from "react";

import type { CatalogResponse, Procedure, Topic } from "@/lib/api/generated";

function indexRecords<T>(records: T[], getKey: (record: T) => string): ReadonlyMap<string | null | undefined, T> {
  return new Map(records.map((record) => [getKey(record), record]));
}

/** Indexes each kind of record by its identifier. Looking up a null reference gives undefined. */
export function indexCatalog(response: CatalogResponse) {
  const fields = [...response.forms, ...response.procedures].flatMap((owner) => owner.fields);
  return {
    procedures: indexRecords(response.procedures, ({ code }) => code),
    forms: indexRecords(response.forms, ({ code }) => code),
    fields: indexRecords(fields, ({ id }) => id),
    terms: indexRecords(response.terms, ({ key }) => key),
    dossierKeys: indexRecords(response.dossierKeys, ({ key }) => key),
    documentTypes: indexRecords(response.documentTypes, ({ code }) => code),
    letterTemplates: indexRecords(response.letterTemplates, ({ code }) => code),
    helpServices: indexRecords(response.helpServices, ({ code }) => code),
    planQuestions: response.planQuestions,
  };
}

export type Catalog = ReturnType<typeof indexCatalog>;

/** Skips references that the cached catalog does not know yet. */
export function pickRecords<T>(index: ReadonlyMap<string | null | undefined, T>, keys: string[]): T[] {
  return keys.flatMap((key) => index.get(key) ?? []);
}

export function listTopicProcedures(catalog: Catalog, topic: Topic): Procedure[] {
  return [...catalog.procedures.values()].filter((procedure) => procedure.topic === topic);
}

export const CatalogContext = createContext<Catalog | null>(null);

export function useCatalog(): Catalog {
  const catalog = useContext(CatalogContext);
  if (!catalog) throw new Error("useCatalog requires a CatalogContext provider");
  return catalog;
}
