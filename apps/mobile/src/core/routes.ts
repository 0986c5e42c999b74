/** A type alias, because React Navigation needs the implicit index signature. */
export type RootStackParamList = {
  Library: undefined;
  Editor: { scriptId: string; startsWriting?: boolean };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
