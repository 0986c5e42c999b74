import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountScreen } from '../components/account/AccountScreen';
import { QuickCaptureScreen } from '../components/capture/QuickCaptureScreen';
import { CharactersScreen } from '../components/characters/CharactersScreen';
import { RenameCharacterScreen } from '../components/characters/RenameCharacterScreen';
import { EditorScreen } from '../components/editor/EditorScreen';
import { ExportScreen } from '../components/export/ExportScreen';
import { PageSetupScreen } from '../components/export/PageSetupScreen';
import { PreviewScreen } from '../components/export/PreviewScreen';
import { BookSplit } from '../components/foldable/BookSplit';
import { CheckpointPreviewScreen } from '../components/history/CheckpointPreviewScreen';
import { HistoryScreen } from '../components/history/HistoryScreen';
import { LibraryScreen } from '../components/library/LibraryScreen';
import { ProScreen } from '../components/pro/ProScreen';
import { DailyLogScreen } from '../components/production/dailyLog/DailyLogScreen';
import { DeskScenePickerScreen } from '../components/production/DeskScenePickerScreen';
import { ProductionDeskScreen } from '../components/production/ProductionDeskScreen';
import { ReviewManagerScreen } from '../components/review/ReviewManagerScreen';
import { ReviewNotesScreen } from '../components/review/ReviewNotesScreen';
import { MoveSceneDataScreen } from '../components/scenes/MoveSceneDataScreen';
import { MoveSceneScreen } from '../components/scenes/MoveSceneScreen';
import { PhotoViewerScreen } from '../components/scenes/PhotoViewerScreen';
import { SceneNavigatorScreen } from '../components/scenes/SceneNavigatorScreen';
import { ScenePanelScreen } from '../components/scenes/ScenePanelScreen';
import { UnattachedDataScreen } from '../components/scenes/UnattachedDataScreen';
import { LicensesScreen } from '../components/settings/LicensesScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { StatisticsScreen } from '../components/statistics/StatisticsScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For a screen that divides itself at a foldable's hinge. */
function renderAcrossHinge({ children }: { children: ReactElement }): ReactElement {
  return children;
}

/** Screens reached from the Editor take no script id: they work on the open script. */
export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => <BookSplit>{children}</BookSplit>}
    >
      <Stack.Screen name="Library" component={LibraryScreen} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="Editor" component={EditorScreen} layout={renderAcrossHinge} />
      <Stack.Screen
        name="SceneNavigator"
        component={SceneNavigatorScreen}
        options={{ freezeOnBlur: true }}
      />
      <Stack.Screen name="ScenePanel" component={ScenePanelScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="MoveScene" component={MoveSceneScreen} />
      <Stack.Screen name="UnattachedData" component={UnattachedDataScreen} />
      <Stack.Screen name="MoveSceneData" component={MoveSceneDataScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="CheckpointPreview" component={CheckpointPreviewScreen} />
      <Stack.Screen name="Characters" component={CharactersScreen} />
      <Stack.Screen name="RenameCharacter" component={RenameCharacterScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="QuickCapture" component={QuickCaptureScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ReviewManager" component={ReviewManagerScreen} />
      <Stack.Screen name="ReviewNotes" component={ReviewNotesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="PageSetup" component={PageSetupScreen} />
      <Stack.Screen
        name="ProductionDesk"
        component={ProductionDeskScreen}
        layout={renderAcrossHinge}
      />
      <Stack.Screen name="DeskScenePicker" component={DeskScenePickerScreen} />
      <Stack.Screen name="DailyLog" component={DailyLogScreen} />
      <Stack.Screen name="Pro" component={ProScreen} />
    </Stack.Navigator>
  );
}
