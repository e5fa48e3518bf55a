import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { colors } from '../../constants/theme';
import { useAccount } from '../hooks/useAccount';
import { useAccountActions } from '../hooks/useAccountActions';

interface AccountSectionProps {
  onSignIn: () => void;
  onOpenPublishedCodes: () => void;
}

export function AccountSection({
  onSignIn,
  onOpenPublishedCodes,
}: AccountSectionProps): ReactElement {
  const account = useAccount();
  const { signOut, confirmAccountDeletion, isDeleting } =
    useAccountActions(onSignIn);

  return (
    <Section title="Account">
      {account === null && (
        <ListCard>
          <ListRow
            title="Sign in"
            subtitle="Only needed to share your workouts"
            onPress={onSignIn}
          />
        </ListCard>
      )}
      {account && (
        <ListCard>
          <ListRow title={account.email} subtitle="Signed in" />
          <ListRow title="Published codes" onPress={onOpenPublishedCodes} />
          <ListRow
            title="Sign out"
            trailing={null}
            onPress={() => signOut(account)}
          />
          <ListRow
            title="Delete account"
            titleColor={colors.destructive}
            trailing={
              isDeleting && <ActivityIndicator color={colors.secondaryText} />
            }
            onPress={confirmAccountDeletion}
          />
        </ListCard>
      )}
    </Section>
  );
}
