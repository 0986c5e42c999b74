import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { EditorScreen } from '../components/editor/EditorScreen';
import { ExportScreen } from '../components/export/ExportScreen';
import { PageSetupScreen } from '../components/export/PageSetupScreen';
import { PreviewScreen } from '../components/export/PreviewScreen';
import { LibraryScreen } from '../components/library/LibraryScreen';
import { ProScreen } from '../components/pro/ProScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Screens reached from the Editor take no script id: they work on the open script. */
export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Library" component={LibraryScreen} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Export" component={ExportScreen} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="PageSetup" component={PageSetupScreen} />
      <Stack.Screen name="Pro" component={ProScreen} />
    </Stack.Navigator>
  );
}
