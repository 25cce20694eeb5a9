import type { UpdateFailureReason } from "@/src/domain/updates/updateFailure";

export class UpdateError extends Error {
  readonly reason: UpdateFailureReason;

  constructor(reason: UpdateFailureReason, cause?: unknown) {
    super(`Content update failed: ${reason}.`, { cause });
    this.reason = reason;
  }
}
