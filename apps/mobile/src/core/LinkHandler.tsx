import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '../hooks/useAppStore';
import { useOpenEditor } from '../hooks/useOpenEditor';
import { useServices } from '../hooks/useServices';
import { CAPTURE_LINK, parseScriptLink } from '../services/links';

/** Follows `fanoos://` links. At a cold start the link waits until stored data has loaded. */
export function LinkHandler(): null {
  const { links } = useServices();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const isLibraryReady = useAppSelector(state => state.library.status === 'ready');
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  const followLink = useEffectEvent((url: string) => {
    const scriptId = parseScriptLink(url);
    if (scriptId) openEditor(scriptId);
    if (url === CAPTURE_LINK) navigation.navigate('QuickCapture');
  });

  useEffect(() => {
    void links.getInitialUrl().then(setPendingUrl);
    return links.subscribe(setPendingUrl);
  }, [links]);

  useEffect(() => {
    if (pendingUrl === null || !isLibraryReady) return;
    setPendingUrl(null);
    followLink(pendingUrl);
  }, [isLibraryReady, pendingUrl]);

  return null;
}
