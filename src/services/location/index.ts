export type LocationSource = {
  /** Requests foreground permission. Resolves to true if it is granted. */
  requestPermission(): Promise<boolean>;
  getPosition(): Promise<{ latitude: number; longitude: number }>;
};
