import type { Point, ScanBoxResponse } from "@/lib/api/generated";
import { CANVAS_WIDTH, type Region, type Size } from "@/lib/photos/zoomGeometry";

export type Outline = Pick<ScanBoxResponse, "x" | "y" | "w" | "h" | "corners">;

/** A photo turned clockwise by `rotation` radians, and the canvas that encloses it. Sizes are in canvas units. */
export type PageLayout = { photo: Size; canvas: Size; rotation: number };

/** A box on the photo, whose writing runs `angle` radians clockwise from the photo's horizontal. */
export type BoxFrame = Size & { center: Point; angle: number };

export function getPageLayout({ width, height }: Size, rotation: number): PageLayout {
  const cosine = Math.abs(Math.cos(rotation));
  const sine = Math.abs(Math.sin(rotation));
  const scale = CANVAS_WIDTH / (width * cosine + height * sine);
  return {
    photo: { width: width * scale, height: height * scale },
    canvas: { width: CANVAS_WIDTH, height: (width * sine + height * cosine) * scale },
    rotation,
  };
}

/** `quarterTurns`, how far the page is turned clockwise in the photo, orients an outline that has no corners. */
export function getBoxFrame({ x, y, w, h, corners }: Outline, photo: Size, quarterTurns: number): BoxFrame {
  const scalePoint = (point: Point) => ({ x: point.x * photo.width, y: point.y * photo.height });
  const [topLeft, topRight, bottomRight] = corners.map(scalePoint);
  if (topLeft && topRight && bottomRight) {
    return {
      center: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
      width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
      height: Math.hypot(bottomRight.x - topRight.x, bottomRight.y - topRight.y),
      angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
    };
  }
  const extent = scalePoint({ x: w, y: h });
  const size = quarterTurns % 2 === 0 ? { width: extent.x, height: extent.y } : { width: extent.y, height: extent.x };
  return { ...size, center: scalePoint({ x: x + w / 2, y: y + h / 2 }), angle: (quarterTurns * Math.PI) / 2 };
}

/** Where a box lies on the canvas, once its photo is turned upright. */
export function getCanvasRegion({ center, width, height }: BoxFrame, { photo, canvas, rotation }: PageLayout): Region {
  const offsetX = center.x - photo.width / 2;
  const offsetY = center.y - photo.height / 2;
  return {
    x: 0.5 + (offsetX * Math.cos(rotation) - offsetY * Math.sin(rotation) - width / 2) / canvas.width,
    y: 0.5 + (offsetX * Math.sin(rotation) + offsetY * Math.cos(rotation) - height / 2) / canvas.height,
    w: width / canvas.width,
    h: height / canvas.height,
  };
}
