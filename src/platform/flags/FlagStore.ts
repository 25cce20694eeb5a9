/** Facts about this phone, such as notices already shown. They are not part of a backup. */
export type Flag = "voiceBannerShown" | "recognizerNetworkNoticeShown";

export type FlagStore = {
  hasFlag(flag: Flag): Promise<boolean>;
  setFlag(flag: Flag): Promise<void>;
};
