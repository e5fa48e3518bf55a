import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';

/** Opens the sign-in screen, and resolves when the user returns to this one. */
export function useSignInRequest(): () => Promise<void> {
  const navigation = useRootNavigation();
  return () =>
    new Promise(resolve => {
      // The user left this screen while a request was in progress.
      if (!navigation.isFocused()) {
        resolve();
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('SignIn');
    });
}
