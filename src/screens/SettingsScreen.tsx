import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DataSection } from '../backup/components/DataSection';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import type {
  RootStackParams,
  SettingsStackParams,
} from '../navigation/routes';
import { AboutSection } from '../settings/components/AboutSection';
import { PreferencesSection } from '../settings/components/PreferencesSection';
import { AccountSection } from '../sharing/components/AccountSection';
import { SubscriptionSection } from '../subscription/components/SubscriptionSection';

export function SettingsScreen(): ReactElement {
  const navigation =
    useNavigation<NavigationProp<SettingsStackParams & RootStackParams>>();
  return (
    <Screen title="Settings" titleMode="large">
      <ScreenScrollView>
        <PreferencesSection />
        <AccountSection
          onSignIn={() => navigation.navigate('SignIn')}
          onOpenPublishedCodes={() => navigation.navigate('PublishedCodes')}
        />
        <SubscriptionSection />
        <DataSection />
        <AboutSection onOpenPrivacy={() => navigation.navigate('Privacy')} />
      </ScreenScrollView>
    </Screen>
  );
}
