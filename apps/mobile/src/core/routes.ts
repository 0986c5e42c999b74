import type { Checkpoint } from '../services/checkpoints/checkpointRecords';

/** A type alias, because React Navigation needs the implicit index signature. */
export type RootStackParamList = {
  Library: undefined;
  Editor: { scriptId: string; startsWriting?: boolean };
  SceneNavigator: undefined;
  ScenePanel: { sceneId: string } | undefined;
  PhotoViewer: { sceneId: string; photoIndex: number };
  MoveScene: { sceneId: string };
  UnattachedData: undefined;
  MoveSceneData: { sourceSceneId: string };
  History: { tab: 'checkpoints' | 'revisions' };
  CheckpointPreview: { checkpoint: Checkpoint };
  Characters: undefined;
  RenameCharacter: { name: string };
  Statistics: undefined;
  Settings: undefined;
  Licenses: undefined;
  QuickCapture: undefined;
  Account: { returnsAfterSignIn: boolean } | undefined;
  ReviewManager: undefined;
  ReviewNotes: undefined;
  Export: undefined;
  Preview: undefined;
  PageSetup: undefined;
  ProductionDesk: undefined;
  DeskScenePicker: undefined;
  DailyLog: undefined;
  Pro: { closesOnUnlock: boolean } | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
