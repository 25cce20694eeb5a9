import { useRef, useState } from "react";

import type { Backup } from "@/src/domain/backup/backupFile";
import { useStorageMutation } from "@/src/hooks/mutations/useStorageMutation";
import { useDoubleTapFilter } from "@/src/hooks/ui/useDoubleTapFilter";
import { useAppDispatch } from "@/src/hooks/useAppStore";
import { useServices } from "@/src/hooks/useServices";
import type { PickFailure, ShareFailure } from "@/src/services/backup/backupTransfer";
import { changeSettings } from "@/src/state/settingsSlice";
import type { MergeResult } from "@/src/storage/backupRepository";

type BackupState =
  | { status: "idle" | "sharing" | "picking" }
  | { status: "failed"; failure: PickFailure | ShareFailure }
  | { status: "picked"; backup: Backup }
  | { status: "restored"; result: MergeResult };

export type BackupControls = {
  state: BackupState;
  isRestoring: boolean;
  shareBackup(): void;
  pickBackup(): void;
  restoreBackup(backup: Backup): void;
  resetState(): void;
};

const IDLE_STATE: BackupState = { status: "idle" };

export function useBackup(): BackupControls {
  const { backupTransfer, storage } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(IDLE_STATE);
  // A second tap can arrive before the buttons render as disabled, and the native modules reject it.
  const isTransferringRef = useRef(false);

  const restoration = useStorageMutation({
    write: storage.backup.mergeUserData,
    scopes: ["favorites", "history", "notes", "progress", "review"],
    errorMessage: "Couldn’t restore the backup. Nothing was changed.",
    onSuccess(result) {
      dispatch(changeSettings(result.changedSettings));
      setState({ status: "restored", result });
    },
  });

  const restoreBackup = useDoubleTapFilter<Backup>(restoration.mutate);

  async function runTransfer(
    status: "sharing" | "picking",
    transfer: () => Promise<BackupState>,
  ): Promise<void> {
    if (isTransferringRef.current) return;
    isTransferringRef.current = true;
    setState({ status });
    setState(await transfer());
    isTransferringRef.current = false;
  }

  async function shareBackup(): Promise<BackupState> {
    const failure = await backupTransfer.shareBackup();
    return failure ? { status: "failed", failure } : IDLE_STATE;
  }

  async function pickBackup(): Promise<BackupState> {
    const result = await backupTransfer.pickBackup();
    if (!result) return IDLE_STATE;
    return "backup" in result ? { status: "picked", ...result } : { status: "failed", ...result };
  }

  return {
    state,
    isRestoring: restoration.isPending,
    shareBackup: () => runTransfer("sharing", shareBackup),
    pickBackup: () => runTransfer("picking", pickBackup),
    restoreBackup,
    resetState: () => setState(IDLE_STATE),
  };
}
