import type { Page } from "@playwright/test";

const START_OF_IMAGE_LENGTH = 2;

const CLOCKWISE_ORIENTATION_SEGMENT = Buffer.from(
  [
    "ffe10022", // APP1 marker and length
    "457869660000", // "Exif"
    "4d4d002a00000008", // big-endian TIFF header
    "0001", // entry count
    "011200030000000100060000", // orientation 6: shown a quarter turn clockwise
    "00000000", // no further directory
  ].join(""),
  "hex",
);

/** Marks `jpeg` as a camera does when it stores a portrait photo as landscape pixels. */
export function addExifRotation(jpeg: Buffer): Buffer {
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_LENGTH),
    CLOCKWISE_ORIENTATION_SEGMENT,
    jpeg.subarray(START_OF_IMAGE_LENGTH),
  ]);
}

/** Decodes `jpeg` in the browser. Its dark corners tell which way up it is. */
export function inspectPhoto(page: Page, jpeg: Buffer) {
  return page.evaluate(
    async (dataUrl) => {
      const bitmap = await createImageBitmap(await (await fetch(dataUrl)).blob());
      const canvas = new OffscreenCanvas(2, 2).getContext("2d");
      if (!canvas) throw new Error("OffscreenCanvas has no 2d context");
      canvas.drawImage(bitmap, 0, 0, 2, 2);
      const pixels = new DataView(canvas.getImageData(0, 0, 2, 2).data.buffer);
      const corners = ["topLeft", "topRight", "bottomLeft", "bottomRight"];
      const darkCorners = corners.filter((_, index) => pixels.getUint8(index * 4) < 128);
      return { width: bitmap.width, height: bitmap.height, darkCorners };
    },
    `data:image/jpeg;base64,${jpeg.toString("base64")}`,
  );
}
