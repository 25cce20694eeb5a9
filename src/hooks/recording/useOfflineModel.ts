import { useEffect, useState } from "react";

import { useServices } from "@/src/hooks/useServices";
import type { ModelDownloadOutcome } from "@/src/platform/speech/Recognizer";

export type OfflineModelStatus = "downloadable" | "downloading" | ModelDownloadOutcome;

export type OfflineModel = {
  /** Null when the phone offers no model to download. */
  status: OfflineModelStatus | null;
  downloadModel(): Promise<void>;
};

export function useOfflineModel(onInstalled: () => void): OfflineModel {
  const { recognizer } = useServices().platform;
  const [status, setStatus] = useState<OfflineModelStatus | null>(null);

  useEffect(() => {
    void recognizer
      .canDownloadOfflineModel()
      .then((canDownload) => setStatus(canDownload ? "downloadable" : null));
  }, [recognizer]);

  async function downloadModel(): Promise<void> {
    setStatus("downloading");
    const outcome = await recognizer.downloadOfflineModel();
    setStatus(outcome);
    if (outcome === "installed") onInstalled();
  }

  return { status, downloadModel };
}
