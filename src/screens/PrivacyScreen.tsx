import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import { PrivacyTopics } from '../settings/components/PrivacyTopics';

export function PrivacyScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen title="Your privacy" onBack={navigation.goBack}>
      <ScreenScrollView>
        <PrivacyTopics />
      </ScreenScrollView>
    </Screen>
  );
}
