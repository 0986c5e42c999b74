import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { syncRequested } from '../../stores/review/syncReviews';

/** Syncs when a review screen opens, and goes to Account if the server then ends the session. */
export function useReviewRefresh(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(state => state.account.session !== null);
  const wasSignedIn = useRef(isSignedIn);

  useEffect(() => {
    dispatch(syncRequested());
  }, [dispatch]);

  useEffect(() => {
    if (wasSignedIn.current && !isSignedIn && navigation.isFocused()) {
      navigation.navigate('Account', { returnsAfterSignIn: true });
    }
    wasSignedIn.current = isSignedIn;
  }, [isSignedIn, navigation]);
}
