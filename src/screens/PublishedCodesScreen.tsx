import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import { PublishedCodeList } from '../sharing/components/PublishedCodeList';
import { useAccount } from '../sharing/hooks/useAccount';
import { useSignInRequest } from './hooks/useSignInRequest';

export function PublishedCodesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const account = useAccount();
  const requestSignIn = useSignInRequest();
  return (
    <Screen title="Published codes" onBack={navigation.goBack}>
      {account === undefined && <LoadingState />}
      {account === null && (
        <ScreenScrollView>
          <EmptyState
            icon="account-outline"
            title="You’re signed out"
            message="Sign in to see and revoke the codes that you’ve published."
          >
            <Button label="Sign in" onPress={requestSignIn} />
          </EmptyState>
        </ScreenScrollView>
      )}
      {account && (
        <PublishedCodeList account={account} requestSignIn={requestSignIn} />
      )}
    </Screen>
  );
}
