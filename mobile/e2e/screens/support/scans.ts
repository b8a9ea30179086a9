import type { Browser } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import type { RecognizedPage, ScanKind, ScanResponse } from "@/lib/api/generated";

import type { ApiClient } from "../../support/apiClient";
import { REPOSITORY_DIRECTORY } from "../../support/environment";
import { drawLetter, drawTaxForm } from "../../support/photos";

const ANCHORS_PATH = path.join(
  REPOSITORY_DIRECTORY,
  "server/src/pasapas/catalog/data/form_templates/2042.anchors.json",
);
const CHARACTER_WIDTH_POINTS = 3;
const LINE_HEIGHT_POINTS = 6;

type Anchor = [word: string, centerX: number, centerY: number];

/** The page that a flawless recogniser would return for `drawTaxForm`'s photo. */
function buildTaxFormPage(pageNumber: number): RecognizedPage {
  const { width, height, anchors } = JSON.parse(readFileSync(ANCHORS_PATH, "utf8"))[pageNumber - 1];
  const blocks = anchors.map(([text, centerX, centerY]: Anchor) => {
    const w = (text.length * CHARACTER_WIDTH_POINTS) / width;
    const h = LINE_HEIGHT_POINTS / height;
    return { text, x: Math.max(centerX / width - w / 2, 0), y: centerY / height - h / 2, w, h };
  });
  return { width: Math.round(width), height: Math.round(height), blocks };
}

export async function scanTaxForm(api: ApiClient, browser: Browser, pageNumber: number): Promise<ScanResponse> {
  const photo = await api.uploadPhoto(await drawTaxForm(browser, pageNumber), "form_scan");
  return api.createScan("form", [], { pages: [buildTaxFormPage(pageNumber)], attachmentIds: [photo.id] });
}

export async function scanLines(
  api: ApiClient,
  browser: Browser,
  kind: ScanKind,
  lines: string[],
): Promise<ScanResponse> {
  const photo = await api.uploadPhoto(await drawLetter(browser, lines), kind === "form" ? "form_scan" : "letter");
  return api.createScan(kind, lines, { attachmentIds: [photo.id] });
}
