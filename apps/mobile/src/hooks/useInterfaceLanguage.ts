import { matchLanguage, type Language } from '@fanoos/screenplay';

import { useAppSelector } from './useAppStore';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useInterfaceLanguage(): Language {
  const { lifecycle, locale } = useServices();
  // The device language can change while the app is in the background.
  useObservable(lifecycle);
  const chosenLanguage = useAppSelector(state => state.settings.interfaceLanguage);
  return chosenLanguage ?? matchLanguage(locale.getLanguageTags());
}
