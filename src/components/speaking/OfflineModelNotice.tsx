import type { ReactNode } from "react";

import { Notice } from "@/src/components/ui/Notice";
import type { OfflineModel, OfflineModelStatus } from "@/src/hooks/recording/useOfflineModel";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";

const OFFLINE_MODEL_TEXTS: Record<
  OfflineModelStatus,
  { title: string; message: string; actionLabel?: string }
> = {
  downloadable: {
    title: "Get scores offline",
    message: "Download Cantonese once, while you’re online.",
    actionLabel: "Download",
  },
  downloading: {
    title: "Downloading Cantonese…",
    message: "You can carry on while your phone fetches it.",
  },
  pending: {
    title: "Download requested",
    message: "Your phone may ask you first, or wait for Wi-Fi.",
  },
  installed: {
    title: "Cantonese is downloaded",
    message: "Scoring now works offline.",
  },
  failed: {
    title: "Cantonese didn’t download",
    message: "Until it does, scoring needs a connection.",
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
