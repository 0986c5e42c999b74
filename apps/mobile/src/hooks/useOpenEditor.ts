import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a script from any screen, after closing the screens that work on the open script. */
export function useOpenEditor(): (scriptId: string) => void {
  const navigation = useNavigation();
  return scriptId => {
    navigation.dispatch(StackActions.popTo('Library'));
    navigation.navigate('Editor', { scriptId });
  };
}
