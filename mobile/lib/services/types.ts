import type { ComponentType, ReactElement } from "react";

import type { Language, RecognizedBlock } from "@/lib/api/generated";

export type Keychain = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type GoogleSignIn = {
  /** Resolves to null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
};

export type CrashReporter = { recordError: (error: Error) => void };

export type TextRecognizer = {
  /** `uri` must be an upright image. Language correction helps prose and may damage box codes. */
  recognize: (uri: string, options?: { usesLanguageCorrection: boolean }) => Promise<RecognizedBlock[]>;
};

export type Files = {
  createUploadPart: (jpegUri: string) => Promise<Blob>;
  deleteFile: (uri: string) => void;
  /** Deletes the photos and exports that a killed app left behind. */
  deleteTemporaryFiles: () => void;
  shareFile: (file: { name: string; mimeType: string; content: string }) => Promise<void>;
  /** Streams `url` to disk, since an archive can be too large for memory. */
  shareDownload: (file: {
    name: string;
    mimeType: string;
    url: string;
    headers: Record<string, string>;
  }) => Promise<void>;
};

export type Printer = { sharePdf: (document: { name: string; html: string }) => Promise<void> };

export type ScreenCapture = {
  /** Capture stays blocked until every key is allowed again. */
  prevent: (key: string) => Promise<void>;
  allow: (key: string) => Promise<void>;
};

export type Reminder = { date: Date; title: string; body: string };
export type ReminderPermission = "granted" | "denied" | "undetermined";

export type ReminderScheduler = {
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<void>;
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Calls `listener` when the user opens a reminder, and returns the unsubscribe function. */
  addOpenListener: (listener: () => void) => () => void;
};

export type SpeechSynthesizer = {
  speak: (text: string, language: Language, onEnd: () => void) => void;
  stop: () => void;
};

export type Dictation = {
  isAvailable: () => boolean;
  /** Reports the growing transcript until the user stops. Rejects when access is refused or recognition fails. */
  listen: (language: Language, onTranscript: (transcript: string) => void) => Promise<void>;
  stop: () => void;
};

export type PagerProps = { pageIndex: number; onPageChange: (pageIndex: number) => void; children: ReactElement[] };

/** Everything that needs a phone or a vendor. Each entry point passes its own implementations. */
export type Services = {
  apiUrl: string;
  keychain: Keychain;
  googleSignIn: GoogleSignIn;
  crashReporter: CrashReporter;
  textRecognizer: TextRecognizer;
  files: Files;
  printer: Printer;
  screenCapture: ScreenCapture;
  reminderScheduler: ReminderScheduler;
  speechSynthesizer: SpeechSynthesizer;
  dictation: Dictation;
  openSystemSettings: () => Promise<void>;
  Pager: ComponentType<PagerProps>;
};
