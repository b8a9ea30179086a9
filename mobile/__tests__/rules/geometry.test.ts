import { clampZoom, fitInside, getBoundingRegion, getFocusZoom } from "@/lib/photos/zoomGeometry";
import { getBoxFrame, getCanvasRegion, getPageLayout } from "@/lib/scans/pageGeometry";

function matchApproximately(numbers) {
  return Object.fromEntries(Object.entries(numbers).map(([name, value]) => [name, expect.closeTo(value, 3)]));
}

describe("zoom geometry", () => {
  const viewport = { width: 400, height: 400 };
  const content = { width: 200, height: 400 };

  it.each([
    [0.5, { width: 200, height: 400 }],
    [2, { width: 400, height: 200 }],
  ])("fits the aspect ratio %d as %j", (aspectRatio, expected) => {
    expect(fitInside(aspectRatio, viewport)).toEqual(expected);
  });

  it.each([
    [
      { scale: 0.5, x: 50, y: 50 },
      { scale: 1, x: 0, y: 0 },
    ],
    [
      { scale: 20, x: 10, y: 10 },
      { scale: 8, x: 10, y: 10 },
    ],
    [
      { scale: 3, x: 999, y: -999 },
      { scale: 3, x: 100, y: -400 },
    ],
  ])("clamps %j to %j", (zoom, expected) => {
    expect(clampZoom(zoom, content, viewport)).toEqual(expected);
  });

  it("fits a full-width region, and stops at the top edge of the page", () => {
    expect(getFocusZoom({ x: 0, y: 0.125, w: 1, h: 0.25 }, content, viewport)).toEqual({ scale: 1.6, x: 0, y: 120 });
  });

  it("keeps 55% of the page's width in view around a tiny box", () => {
    expect(getFocusZoom({ x: 0.5, y: 0.5, w: 0, h: 0 }, content, viewport).scale).toBeCloseTo(3.636);
  });

  it("bounds several regions", () => {
    const regions = [
      { x: 0.25, y: 0.25, w: 0.5, h: 0.125 },
      { x: 0.125, y: 0.5, w: 0.25, h: 0.25 },
    ];

    expect(getBoundingRegion(regions)).toEqual({ x: 0.125, y: 0.25, w: 0.625, h: 0.5 });
  });
});

describe("page geometry", () => {
  const portrait = { width: 100, height: 200 };
  const landscape = { width: 200, height: 100 };

  it.each([
    [0, { width: 1000, height: 2000 }, 2000],
    [-Math.PI / 2, { width: 500, height: 1000 }, 500],
    [Math.atan2(3, 4), { width: 500, height: 1000 }, 1100],
  ])("encloses a photo turned by %d radians", (rotation, photo, canvasHeight) => {
    expect(getPageLayout(portrait, rotation)).toMatchObject({
      photo: matchApproximately(photo),
      canvas: matchApproximately({ width: 1000, height: canvasHeight }),
    });
  });

  it("measures a tilted box along its own sides, in pixels", () => {
    const corners = [
      { x: 0.2, y: 0.1 },
      { x: 0.6, y: 0.25 },
      { x: 0.54, y: 0.29 },
      { x: 0.14, y: 0.14 },
    ];

    const { center, ...measures } = getBoxFrame({ x: 0.14, y: 0.1, w: 0.46, h: 0.19, corners }, portrait, 0);

    expect(center).toEqual(matchApproximately({ x: 37, y: 39 }));
    expect(measures).toEqual(matchApproximately({ width: 50, height: 10, angle: 0.6435 }));
  });

  it.each([
    [0, portrait, { x: 0.1, y: 0.2, w: 0.3, h: 0.05 }],
    [1, landscape, { x: 0.75, y: 0.1, w: 0.05, h: 0.3 }],
    [2, portrait, { x: 0.6, y: 0.75, w: 0.3, h: 0.05 }],
    [3, landscape, { x: 0.2, y: 0.6, w: 0.05, h: 0.3 }],
  ])("finds the same upright region on a page photographed at %i quarter turns", (quarterTurns, size, region) => {
    const layout = getPageLayout(size, (-quarterTurns * Math.PI) / 2);

    const frame = getBoxFrame({ ...region, corners: [] }, layout.photo, quarterTurns);

    expect(getCanvasRegion(frame, layout)).toEqual(matchApproximately({ x: 0.1, y: 0.2, w: 0.3, h: 0.05 }));
  });
});
