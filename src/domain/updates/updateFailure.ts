export const UPDATE_FAILURE_REASONS = [
  "offline",
  "serverUnavailable",
  "invalidManifest",
  "insecureUrl",
  "downloadFailed",
  "packTooLarge",
  "hashMismatch",
  "invalidPack",
  "unsupportedSchema",
  "storageFailed",
  "interrupted",
] as const;
export type UpdateFailureReason = (typeof UPDATE_FAILURE_REASONS)[number];

type UpdateFailureDescription = {
  /** Shown to the learner. */
  message: string;
  /** False when only a new pack or a new app version can help. */
  canRetry: boolean;
};

const DESCRIPTIONS: Record<UpdateFailureReason, UpdateFailureDescription> = {
  offline: {
    message: "Updates need the internet. Connect, then try again.",
    canRetry: true,
  },
  serverUnavailable: {
    message: "Couldn’t check for new lessons. Try again in a little while.",
    canRetry: true,
  },
  invalidManifest: {
    message: "Couldn’t check for new lessons. If this Wi-Fi asks you to sign in, do that first.",
    canRetry: true,
  },
  insecureUrl: {
    message: "The update doesn’t come from a secure address, so it wasn’t downloaded.",
    canRetry: false,
  },
  downloadFailed: {
    message: "The download didn’t finish. Your lessons haven’t changed.",
    canRetry: true,
  },
  packTooLarge: {
    message:
      "The update is too large for this version of Hoi\u00A0Hau. Your lessons haven’t changed.",
    canRetry: false,
  },
  hashMismatch: {
    message: "The download was damaged. Your lessons haven’t changed.",
    canRetry: true,
  },
  invalidPack: {
    message: "This update has a fault, so it wasn’t installed. Check again in a few days.",
    canRetry: false,
  },
  unsupportedSchema: {
    message: "The new lessons need a newer version of Hoi\u00A0Hau. Update the app to get them.",
    canRetry: false,
  },
  storageFailed: {
    message: "The update couldn’t be saved. Free up some space on your phone, then try again.",
    canRetry: true,
  },
  interrupted: {
    message: "Hoi Hau closed before the update finished. Your lessons haven’t changed.",
    canRetry: true,
  },
};

export function describeUpdateFailure(reason: UpdateFailureReason): UpdateFailureDescription {
  return DESCRIPTIONS[reason];
}
