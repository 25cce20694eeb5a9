import type { PlayerMessageProps } from "./PlayerMessage";

/** The failures that the recogniser and the microphone have in common. */
export const RECORDING_FAILURE_MESSAGES = {
  tooShort: {
    icon: "hand-pointer",
    title: "Keep holding the button",
    message: "Hold it down while you speak, and let go when you’ve finished.",
  },
  cancelled: {
    icon: "pause",
    title: "The recording was interrupted",
    message: "It wasn’t kept. Try again when you’re ready.",
  },
  failed: {
    icon: "exclamation",
    title: "That didn’t record",
    message: "Another app may be using the microphone. Try again in a moment.",
  },
} satisfies Record<string, PlayerMessageProps>;
