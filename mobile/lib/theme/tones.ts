import type { ColorName } from "./colors";

export type Tone = "neutral" | "primary" | "success" | "warning" | "error";

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName; accent: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "background", accent: "buttonOutline" },
  primary: { foreground: "link", background: "primaryContainer", accent: "primary" },
  success: { foreground: "success", background: "successContainer", accent: "success" },
  warning: { foreground: "warning", background: "warningContainer", accent: "primary" },
  error: { foreground: "error", background: "errorContainer", accent: "error" },
};
