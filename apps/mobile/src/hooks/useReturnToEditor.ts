import { StackActions, useNavigation } from '@react-navigation/native';

/** Closes every screen above the Editor. */
export function useReturnToEditor(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Editor', undefined, { merge: true }));
}
