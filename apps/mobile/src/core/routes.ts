/** A type alias, because React Navigation needs the implicit index signature. */
export type RootStackParamList = {
  Library: undefined;
  Editor: { scriptId: string; startsWriting?: boolean };
  Export: undefined;
  Preview: undefined;
  PageSetup: undefined;
  Pro: { closesOnUnlock: boolean } | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
