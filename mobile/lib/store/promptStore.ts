import { createUserStore } from "./createUserStore";

/** Offers that the user has answered or dismissed on this phone. */
export const usePromptStore = createUserStore("prompts", {
  isPlanOfferDismissed: false,
  hasAskedForReminders: false,
  dismissedPlanKeys: [] as string[],
});
