import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { editorClosed, focusRequested } from '../../stores/editor/editorSlice';
import {
  openScript,
  saveWithRecoveryCopy,
  type OpenFailure,
} from '../../stores/openScript/openScriptThunks';

interface EditorSession {
  isOpen: boolean;
  failure: OpenFailure | null;
  loadScript: () => Promise<void>;
}

/** Opens the script, and saves it whenever the writer leaves the editor. */
export function useEditorSession(scriptId: string, startsWriting: boolean): EditorSession {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOpen = useAppSelector(state => state.openScript?.id === scriptId);
  const isLibraryLoading = useAppSelector(state => state.library.status === 'loading');
  const [failure, setFailure] = useState<OpenFailure | null>(null);

  const loadScript = useCallback(async () => {
    setFailure(null);
    const openFailure = await dispatch(openScript(scriptId));
    setFailure(openFailure);
    if (!openFailure && startsWriting) dispatch(focusRequested());
  }, [dispatch, scriptId, startsWriting]);

  // A link can open the editor at start-up, before deletions and recovery have finished.
  useEffect(() => {
    if (!isLibraryLoading) void loadScript();
  }, [isLibraryLoading, loadScript]);

  useEffect(() => {
    const leaveEditor = (): void => {
      Keyboard.dismiss();
      dispatch(editorClosed());
    };
    const removeListener = navigation.addListener('blur', leaveEditor);
    return () => {
      removeListener();
      leaveEditor();
      void dispatch(saveWithRecoveryCopy());
    };
  }, [dispatch, navigation]);

  return { isOpen, failure, loadScript };
}
