import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { A4_POINTS, PAGE_MARGIN_POINTS } from "@/lib/pdf/page";

import type { Printer } from "../types";
import { shareTemporaryFile } from "./files";

// iOS takes its margins from this option; Android takes them from the document's @page rule.
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const printer: Printer = {
  sharePdf: ({ name, html }) =>
    shareTemporaryFile(name, "application/pdf", async (file) => {
      const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
      await new File(uri).move(file);
    }),
};
