import type { TextRecognizer } from "@/lib/services/types";
import type { Bbox } from "tesseract.js";

function normalizeText({ text, bbox }: { text: string; bbox: Bbox }, { width, height }: ImageBitmap) {
  return {
    text: text.trim(),
    x: bbox.x0 / width,
    y: bbox.y0 / height,
    w: (bbox.x1 - bbox.x0) / width,
    h: (bbox.y1 - bbox.y0) / height,
  };
}

/** Reads real photos in the browser preview. */
export const tesseractTextRecognizer: TextRecognizer = {
  async recognize(uri, options) {
    const { createWorker, OEM, PSM } = await import("tesseract.js");
    const assetUrl = `${location.origin}/tesseract`;
    const worker = await createWorker("fra", OEM.LSTM_ONLY, {
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: `${assetUrl}/tesseract-core-simd-lstm.wasm.js`,
      langPath: assetUrl,
    });
    try {
      // A letter is prose, whereas a form's labels are scattered.
      await worker.setParameters({
        tessedit_pageseg_mode: options?.usesLanguageCorrection ? PSM.AUTO : PSM.SPARSE_TEXT,
      });
      const photo = await (await fetch(uri)).blob();
      const bitmap = await createImageBitmap(photo);
      const { data } = await worker.recognize(photo, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map((line) => ({
          ...normalizeText(line, bitmap),
          words: line.words.map((word) => normalizeText(word, bitmap)),
        }));
    } finally {
      await worker.terminate();
    }
  },
};
