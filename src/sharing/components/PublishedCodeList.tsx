import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { getUserMessage } from '../../utils/UserFacingError';
import type { RequestSignIn } from '../hooks/useAuthorizedCall';
import { usePublishedShares } from '../hooks/usePublishedShares';
import { useRevokeShare } from '../hooks/useRevokeShare';
import type { Account } from '../models/account';
import { PublishedCodeCard } from './PublishedCodeCard';

interface PublishedCodeListProps {
  account: Account;
  requestSignIn: RequestSignIn;
}

export function PublishedCodeList({
  account,
  requestSignIn,
}: PublishedCodeListProps): ReactElement {
  const {
    data: shares,
    error,
    refetch,
  } = usePublishedShares(account, requestSignIn);
  const { confirmRevocation, pendingCode } = useRevokeShare(requestSignIn);

  if (error) {
    return (
      <ScreenScrollView>
        <ErrorState
          title="Couldn’t load your codes"
          message={getUserMessage(error)}
          onRetry={refetch}
        />
      </ScreenScrollView>
    );
  }
  if (!shares) {
    return <LoadingState />;
  }
  if (shares.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="share-variant-outline"
          title="No published codes"
          message="Open a workout and tap Share to publish one."
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={shares}
      keyExtractor={share => share.code}
      renderItem={({ item: share }) => (
        <PublishedCodeCard
          share={share}
          isRevoking={pendingCode === share.code}
          onRevoke={() => confirmRevocation(share.code)}
        />
      )}
    />
  );
}
