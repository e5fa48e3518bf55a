import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import { accent } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../hooks/useSheet';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useEntitlementActions } from '../hooks/useEntitlement';
import { PLAN_NAME, STORED_ENTITLEMENT } from '../models/entitlement';
import {
  describeEntitlement,
  isCachedEntitlementActive,
} from '../utils/entitlementStatus';
import { PaywallSheet } from './PaywallSheet';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionSection(): ReactElement {
  const now = useServices().clock.now();
  const entitlement = useStoredValue(STORED_ENTITLEMENT);
  const { restoreSubscription } = useEntitlementActions();
  const paywall = useSheet();
  const isActive = isCachedEntitlementActive(entitlement, now);

  return (
    <Section title="Subscription">
      <ListCard>
        <ListRow
          title={PLAN_NAME}
          titleVariant="body"
          subtitle={describeEntitlement(entitlement, now)}
          leading={<Icon name="star-four-points" color={accent.color} />}
          onPress={isActive ? undefined : paywall.openSheet}
        />
        <ListRow
          title="Restore subscription"
          leading={<Icon name="restore" />}
          trailing={null}
          onPress={async () => {
            await restoreSubscription();
            showToast('Subscription restored');
          }}
        />
        {Boolean(entitlement?.expiresAt) && (
          <LinkRow
            title="Manage subscription"
            icon="credit-card-outline"
            url={MANAGEMENT_URL}
          />
        )}
      </ListCard>
      <PaywallSheet {...paywall.sheetProps} />
    </Section>
  );
}
