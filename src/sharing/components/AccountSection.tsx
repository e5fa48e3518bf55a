import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { accent, colors } from '../../constants/theme';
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

  const accountIcon = <Icon name="account-circle" color={accent.color} />;

  return (
    <Section title="Account">
      {account === null && (
        <ListCard>
          <ListRow
            title="Sign in"
            titleVariant="body"
            subtitle="Only needed to share your workouts"
            leading={accountIcon}
            onPress={onSignIn}
          />
        </ListCard>
      )}
      {account && (
        <ListCard>
          <ListRow
            title={account.email}
            titleVariant="body"
            subtitle="Signed in"
            leading={accountIcon}
          />
          <ListRow
            title="Published codes"
            leading={<Icon name="share-variant-outline" />}
            onPress={onOpenPublishedCodes}
          />
          <ListRow
            title="Sign out"
            leading={<Icon name="logout" />}
            trailing={null}
            onPress={() => signOut(account)}
          />
          <ListRow
            title="Delete account"
            titleColor={colors.destructive}
            leading={
              <Icon name="account-remove-outline" color={colors.destructive} />
            }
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
