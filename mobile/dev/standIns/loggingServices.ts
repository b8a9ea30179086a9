import type { ReminderPermission, Services } from "@/lib/services/types";

const DICTATED_TEXTS = { en: "How do I get a carte Vitale?", fr: "Comment obtenir une carte Vitale ?" };

async function logCall(name: string, argument: unknown = null): Promise<void> {
  console.info(`[stand-in] ${name} ${JSON.stringify(argument)}`);
}

let reminderPermission: ReminderPermission = "undetermined";

/** Stand-ins that write each call to the console. */
export const loggingServices = {
  crashReporter: { recordError: ({ message, stack }) => logCall("recordError", { message, stack }) },
  screenCapture: {
    prevent: (key) => logCall("preventScreenCapture", key),
    allow: (key) => logCall("allowScreenCapture", key),
  },
  reminderScheduler: {
    getPermission: async () => reminderPermission,
    async requestPermission() {
      reminderPermission = "granted";
      await logCall("requestReminderPermission");
    },
    replaceReminders: (reminders) => logCall("replaceReminders", reminders),
    addOpenListener: () => () => undefined,
  },
  speechSynthesizer: {
    speak: (text, language) => logCall("speak", { text, language }),
    stop: () => logCall("stopSpeaking"),
  },
  dictation: {
    isAvailable: () => true,
    listen: async (language, onTranscript) => onTranscript(DICTATED_TEXTS[language]),
    stop: () => undefined,
  },
  openSystemSettings: () => logCall("openSystemSettings"),
} satisfies Partial<Services>;
