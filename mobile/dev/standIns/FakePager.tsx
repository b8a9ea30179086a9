import type { PagerProps } from "@/lib/services/types";

/** Shows the current page, without swiping. The native pager cannot be bundled for a browser. */
export function FakePager({ pageIndex, children }: PagerProps) {
  return children[pageIndex];
}
