/** "undetermined" means that the system will show its prompt; "denied", that only Settings helps. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export type MicrophonePermission = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};
