import { darkColors, lightColors, overlayColors } from "@/lib/theme/colors";
import { toneColors } from "@/lib/theme/tones";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const CONTENT_COLORS = ["text", "textSecondary", "link", "error", "warning", "success"];
const HEADER_COLORS = ["onHeader", "onHeaderSecondary", "primary"];
const TEXT_COLORS_BY_BACKGROUND = {
  background: CONTENT_COLORS,
  surface: CONTENT_COLORS,
  primaryContainer: CONTENT_COLORS,
  errorContainer: CONTENT_COLORS,
  headerBackground: HEADER_COLORS,
  heroBackground: HEADER_COLORS,
  heroTile: HEADER_COLORS,
  primary: ["onPrimary"],
  error: ["onStatus"],
  warning: ["onStatus"],
  success: ["onStatus"],
  link: ["onStatus"],
};
const TEXT_PAIRS = [
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, names]) =>
    names.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(toneColors),
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ["#000000", 21],
  ["#777777", 4.48],
])("measures %s on white as %d", (color, expected) => {
  expect(getContrastRatio(color, "#FFFFFF")).toBeCloseTo(expected);
});

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s appearance", (_name, colors) => {
  it.each(TEXT_PAIRS)("has readable $foreground text on $background", ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(["background", "surface"])("has a visible control outline on %s", (background) => {
    expect(getContrastRatio(colors.controlOutline, colors[background])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

it.each([
  ["paper", "ink"],
  ["paper", "done"],
  ["ink", "current"],
])("has a readable %s box number on %s", (foreground, background) => {
  expect(getContrastRatio(overlayColors[foreground], overlayColors[background])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
