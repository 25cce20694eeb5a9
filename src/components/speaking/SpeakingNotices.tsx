import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import { formatCount } from "@/src/domain/formatCount";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { AttemptSaving } from "@/src/hooks/useAttemptSaving";
import type { OfflineModel, OfflineModelStatus } from "@/src/hooks/useOfflineModel";
import type { OneTimeNotice } from "@/src/hooks/useOneTimeNotice";

export function NetworkUseNotice({ isVisible, dismissNotice }: OneTimeNotice): ReactNode {
  if (!isVisible) return null;

  return (
    <Notice
      isOnPlayer
      icon="wifi"
      title="This may use the internet"
      message="Your phone’s speech recognition may send what you say to its provider, such as Apple or Google."
      onDismiss={dismissNotice}
    />
  );
}

export function UnsavedAttemptsNotice({ saving }: { saving: AttemptSaving }): ReactNode {
  if (saving.unsavedCount === 0) return null;

  return (
    <Notice
      isOnPlayer
      icon="exclamation-circle"
      color="danger"
      title={`${formatCount(saving.unsavedCount, "attempt")} not saved`}
      message="Your phone may be full. Free some space and save again before you leave this screen."
      action={{ label: "Save again", onPress: saving.retrySave }}
    />
  );
}

const OFFLINE_MODEL_TEXTS: Record<
  OfflineModelStatus,
  { title: string; message: string; actionLabel?: string }
> = {
  downloadable: {
    title: "Get scores offline",
    message: "Your phone can download Cantonese speech recognition. You’ll need a connection once.",
    actionLabel: "Download",
  },
  downloading: {
    title: "Downloading Cantonese…",
    message: "You can carry on while your phone fetches it.",
  },
  pending: {
    title: "Download requested",
    message: "Your phone takes it from here. It may ask you first, or wait for Wi-Fi.",
  },
  installed: {
    title: "Cantonese is downloaded",
    message: "Your phone can now score you without a connection.",
  },
  failed: {
    title: "Your phone couldn’t download Cantonese",
    message: "Until it can, scoring needs a connection.",
    actionLabel: "Retry download",
  },
};

export function OfflineModelNotice({ model }: { model: OfflineModel }): ReactNode {
  const texts = model.status && OFFLINE_MODEL_TEXTS[model.status];
  useAnnouncement(texts && model.status !== "downloadable" ? texts.title : null);
  if (!texts) return null;

  const { title, message, actionLabel } = texts;
  return (
    <Notice
      isOnPlayer
      icon={model.status === "installed" ? "check" : "download"}
      color={model.status === "failed" ? "danger" : "primary"}
      title={title}
      message={message}
      action={actionLabel ? { label: actionLabel, onPress: model.downloadModel } : undefined}
    />
  );
}
