import { createUserStore } from "./createUserStore";

/** Offers that are made only once. */
export const usePromptStore = createUserStore("prompts", { isPlanOfferDismissed: false, hasAskedForReminders: false });
