import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import type { RecognizedPage, ScanKind } from "@/lib/api/generated";
import { encodePhoto } from "@/lib/photos/photoProcessing";
import { useServices } from "@/lib/services/ServicesContext";

import type { LocalPhoto } from "./scanPhotos";

// Twice the upload size: at 1,600 px, small print falls below what the recognisers can read.
const MAX_RECOGNITION_SIDE = 3200;
const MIN_CHARACTER_COUNT = 20;

export type CapturedPage = LocalPhoto & RecognizedPage;

export function isReadable({ blocks }: Pick<RecognizedPage, "blocks">): boolean {
  return blocks.map(({ text }) => text.replace(/\s/g, "")).join("").length >= MIN_CHARACTER_COUNT;
}

/** Reads photos into pages. Their files are deleted with the screen, unless `releaseFiles` hands them over. */
export function useCapturedPages(kind: ScanKind) {
  const { files, textRecognizer } = useServices();
  const [pages, setPages] = useState<CapturedPage[]>([]);
  const [ownedUris] = useState(() => new Set<string>());

  useEffect(() => () => ownedUris.forEach((uri) => files.deleteFile(uri)), [ownedUris, files]);

  const recognitionMutation = useMutation({
    async mutationFn({ sourceUri, index }: { sourceUri: string; index: number }): Promise<CapturedPage> {
      const { uri, width, height } = await encodePhoto(sourceUri, MAX_RECOGNITION_SIDE).finally(() =>
        files.deleteFile(sourceUri),
      );
      ownedUris.add(uri);
      const blocks = await textRecognizer.recognize(uri, { usesLanguageCorrection: kind === "letter" });
      const page = { attachmentId: randomUUID(), uri, width, height, blocks };
      if (isReadable(page)) setPages((previous) => [...previous.slice(0, index), page, ...previous.slice(index + 1)]);
      return page;
    },
  });

  return {
    pages,
    recognitionMutation,
    removePage: (index: number) => setPages((previous) => previous.filter((_, pageIndex) => pageIndex !== index)),
    releaseFiles: () => pages.forEach(({ uri }) => ownedUris.delete(uri)),
  };
}
