import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '../../components/toast';
import { extractShareCode } from '../../sharing/utils/codeInput';
import { IMPORT_LINK_PREFIX } from '../../sharing/utils/shareMessage';
import { useRootNavigation } from './useRootNavigation';

/** Opens the import screen for a repertoire://import/CODE link. */
export function useImportLinks(): void {
  const navigation = useRootNavigation();
  const openLink = useEffectEvent((url: string | null) => {
    if (url?.startsWith(IMPORT_LINK_PREFIX)) {
      navigation.navigate('ImportWorkout', { code: extractShareCode(url) });
    }
  });

  useEffect(() => {
    Linking.getInitialURL().then(url => openLink(url), showErrorToast);
    const subscription = Linking.addEventListener('url', event =>
      openLink(event.url),
    );
    return () => subscription.remove();
  }, []);
}
