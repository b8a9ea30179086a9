export type Size = { width: number; height: number };
export type Region = { x: number; y: number; w: number; h: number };

/** Scale and offset of content whose centre is aligned with the viewport's centre. */
export type Zoom = { scale: number; x: number; y: number };

/** Zoomable content is laid out at this width and scaled down, so that it stays sharp when zoomed in. */
export const CANVAS_WIDTH = 1000;

const MAX_SCALE = 8;
/** The share of the viewport that a focused region may fill. */
const FOCUS_FILL_RATIO = 0.8;
/** The share of the content's width that stays in view, so that a small box keeps its label beside it. */
const MIN_VISIBLE_WIDTH_RATIO = 0.55;

export function fitInside(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Keeps the scale in range, and the content's edges from entering the viewport. */
export function clampZoom(zoom: Zoom, content: Size, viewport: Size): Zoom {
  "worklet";
  const scale = Math.min(Math.max(zoom.scale, 1), MAX_SCALE);
  const maxX = Math.max((content.width * scale - viewport.width) / 2, 0);
  const maxY = Math.max((content.height * scale - viewport.height) / 2, 0);
  return { scale, x: Math.min(Math.max(zoom.x, -maxX), maxX), y: Math.min(Math.max(zoom.y, -maxY), maxY) };
}

export function getFocusZoom({ x, y, w, h }: Region, content: Size, viewport: Size): Zoom {
  const widthScale = viewport.width / (Math.max(w / FOCUS_FILL_RATIO, MIN_VISIBLE_WIDTH_RATIO) * content.width);
  const heightScale = viewport.height / ((h / FOCUS_FILL_RATIO) * content.height);
  const scale = Math.min(widthScale, heightScale, MAX_SCALE);
  const offset = { x: (0.5 - x - w / 2) * content.width * scale, y: (0.5 - y - h / 2) * content.height * scale };
  return clampZoom({ scale, ...offset }, content, viewport);
}

export function getBoundingRegion(regions: Region[]): Region | undefined {
  if (regions.length === 0) return undefined;
  const left = Math.min(...regions.map(({ x }) => x));
  const top = Math.min(...regions.map(({ y }) => y));
  const right = Math.max(...regions.map(({ x, w }) => x + w));
  const bottom = Math.max(...regions.map(({ y, h }) => y + h));
  return { x: left, y: top, w: right - left, h: bottom - top };
}
