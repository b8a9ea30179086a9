import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

export const MAX_UPLOAD_SIDE = 1600;

const JPEG_QUALITY = 0.85;

export type Photo = { uri: string; width: number; height: number };

/** Writes an upright JPEG copy, without EXIF, whose long side is at most `maxSide` pixels. */
export async function encodePhoto(uri: string, maxSide: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSide) context.resize(width > height ? { width: maxSide } : { height: maxSide });
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
  }
}
