import type { Browser } from "@playwright/test";
import escapeHtml from "escape-html";
import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "yaml";

import { REPOSITORY_DIRECTORY } from "./environment";

const TEMPLATE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "server/src/pasapas/catalog/data/form_templates");
const LETTER_SIZE = { width: 1240, height: 1754 };
const FORM_PIXELS_PER_POINT = 3;

type Size = { width: number; height: number };
type Box = [x: number, y: number, width: number, height: number];
type AnchorPage = Size & { anchors: [word: string, centerX: number, centerY: number][] };

/** Renders `html` to a JPEG of `size` pixels. */
export async function drawPhoto(browser: Browser, html: string, size: Size): Promise<Buffer> {
  const page = await browser.newPage({ viewport: size, deviceScaleFactor: 1, colorScheme: "light" });
  await page.setContent(`<body style="margin: 0; background: #fbfaf6; font-family: Arial, sans-serif">${html}</body>`);
  const photo = await page.screenshot({ type: "jpeg", quality: 90 });
  await page.close();
  return photo;
}

/** A small photo without text, which is all that the fake recogniser needs. */
export function drawBlankPage(browser: Browser): Promise<Buffer> {
  return drawPhoto(browser, "", { width: 420, height: 594 });
}

/** An A4 page with `lines` at the positions that `ApiClient.createScan` gives them. */
export function drawLetter(browser: Browser, lines: string[]): Promise<Buffer> {
  const text = escapeHtml(lines.join("\n"));
  const style = "padding: 7.5vh 8vw; font-size: 28px; line-height: 3vh; white-space: pre-wrap";
  return drawPhoto(browser, `<div style="${style}">${text}</div>`, LETTER_SIZE);
}

function readTemplateFile(name: string): string {
  return readFileSync(path.join(TEMPLATE_DIRECTORY, name), "utf8");
}

/** A facsimile of a page of form 2042, drawn from the catalog's anchor words and boxes. */
export function drawTaxForm(browser: Browser, pageNumber = 1): Promise<Buffer> {
  const { width, height, anchors }: AnchorPage = JSON.parse(readTemplateFile("2042.anchors.json"))[pageNumber - 1];
  const fields: Record<string, Box | Record<string, Box>> = parse(readTemplateFile("2042.boxes.yaml"))[pageNumber];
  const rectangles = Object.values(fields)
    .flatMap((geometry) => (Array.isArray(geometry) ? [geometry] : Object.values(geometry)))
    .map(([x, y, w, h]) => `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="white" />`);
  const words = anchors.map(([word, x, y]) => `<text x="${x}" y="${y}">${escapeHtml(word)}</text>`);
  const svg = `
    <svg viewBox="0 0 ${width} ${height}" font-size="6" text-anchor="middle" dominant-baseline="central"
      style="display: block; background: #dfe9f5">${rectangles.join("")}${words.join("")}</svg>`;
  return drawPhoto(browser, svg, {
    width: Math.round(width * FORM_PIXELS_PER_POINT),
    height: Math.round(height * FORM_PIXELS_PER_POINT),
  });
}
