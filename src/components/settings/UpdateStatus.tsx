import type { ComponentProps, ReactNode } from "react";

import { Button } from "@/src/components/ui/Button";
import { Notice } from "@/src/components/ui/Notice";
import {
  describeUpdateFailure,
  type UpdateFailureReason,
} from "@/src/domain/updates/updateFailure";
import { useUpdateState } from "@/src/hooks/content/useContentUpdate";
import { useAnnouncement } from "@/src/hooks/ui/useAnnouncement";
import { useServices } from "@/src/hooks/useServices";

import { UpdateProgress } from "./UpdateProgress";

function CheckButton(): ReactNode {
  const { updater } = useServices();
  return (
    <Button
      variant="secondary"
      label="Check for updates"
      onPress={() => updater.checkForUpdate()}
    />
  );
}

/** An outcome without an action of its own offers another check. */
function UpdateOutcome(noticeProps: ComponentProps<typeof Notice>): ReactNode {
  useAnnouncement(`${noticeProps.title}. ${noticeProps.message}`);
  return (
    <>
      <Notice {...noticeProps} />
      {!noticeProps.action && <CheckButton />}
    </>
  );
}

function UpdateFailure({ reason }: { reason: UpdateFailureReason }): ReactNode {
  const { updater } = useServices();
  const { message, canRetry } = describeUpdateFailure(reason);
  return (
    <UpdateOutcome
      icon="exclamation-circle"
      color="danger"
      title={reason === "offline" ? "You’re offline" : "Update failed"}
      message={message}
      action={canRetry ? { label: "Retry", onPress: () => updater.checkForUpdate() } : undefined}
    />
  );
}

export function UpdateStatus(): ReactNode {
  const state = useUpdateState();

  switch (state.status) {
    case "unconfigured":
      return (
        <Notice
          icon="info-circle"
          title="This build has no update source"
          message="New lessons will come with new versions of the app."
        />
      );
    case "idle":
      return <CheckButton />;
    case "checking":
      return <UpdateProgress title="Looking for new lessons…" />;
    case "downloading":
      return <UpdateProgress title="Downloading new lessons…" progress={state.progress} />;
    case "verifying":
      return <UpdateProgress title="Checking the download…" />;
    case "upToDate":
      return (
        <UpdateOutcome
          icon="check-circle"
          color="success"
          title="You’re up to date"
          message="You have the latest lessons."
        />
      );
    case "installed":
      return (
        <UpdateOutcome
          icon="check-circle"
          color="success"
          title="Update installed"
          message="The new lessons are ready. Your progress, favourites and notes have been kept."
        />
      );
    case "failed":
      return <UpdateFailure reason={state.reason} />;
  }
}
