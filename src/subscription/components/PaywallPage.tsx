import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { SheetPage } from '../../components/overlays/SheetPage';
import { showToast } from '../../components/toast';
import { LEGAL_LINKS } from '../../constants/appConfig';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { MonthlyPlan } from '../../services/billing';
import { getUserMessage } from '../../utils/UserFacingError';
import { useEntitlementActions } from '../hooks/useEntitlement';
import { PLAN_NAME, TRIAL_DURATION_DAYS } from '../models/entitlement';
import { throwBillingError } from '../utils/billingErrors';
import { PaywallLink } from './PaywallLink';
import { PlanBenefits } from './PlanBenefits';
import { PlanCard } from './PlanCard';

interface PaywallPageProps {
  isSubpage?: boolean;
  /** Also called once the user is subscribed. */
  onClose: () => void;
}

function summarizePlan({
  localizedPrice,
  isTrialEligible,
}: MonthlyPlan): string {
  return isTrialEligible
    ? `${TRIAL_DURATION_DAYS} days free, then ${localizedPrice} a month`
    : `${localizedPrice} a month until you cancel`;
}

export function PaywallPage({
  isSubpage,
  onClose,
}: PaywallPageProps): ReactElement {
  const { billing } = useServices();
  const { purchaseSubscription, restoreSubscription } = useEntitlementActions();
  const planQuery = useQuery({
    queryKey: ['monthlyPlan'],
    queryFn: () => billing.getMonthlyPlan().catch(throwBillingError),
    // Trial eligibility changes with a purchase, so each paywall asks anew.
    gcTime: 0,
  });
  const activation = useMutation({
    mutationFn: (activateSubscription: () => Promise<void>) =>
      activateSubscription(),
    onSuccess: () => {
      showToast(`${PLAN_NAME} is active`);
      onClose();
    },
  });
  const plan = planQuery.data;
  const error = activation.error ?? planQuery.error;

  /** Never rejects: the failure is shown on the page, not in a toast. */
  async function runActivation(action: () => Promise<void>): Promise<void> {
    await Promise.allSettled([activation.mutateAsync(action)]);
  }

  const footer = (
    <>
      {error && <Notice severity="error" message={getUserMessage(error)} />}
      {plan && (
        <AppText variant="caption" isCentered>
          {summarizePlan(plan)}
        </AppText>
      )}
      {plan && (
        <Button
          label={plan.isTrialEligible ? 'Start free trial' : 'Subscribe'}
          isBusy={activation.isPending}
          onPress={() => runActivation(purchaseSubscription)}
        />
      )}
      {planQuery.isError && (
        <Button
          variant="secondary"
          label="Try again"
          onPress={planQuery.refetch}
        />
      )}
      <View style={styles.links}>
        <PaywallLink
          role="button"
          label="Restore"
          isDisabled={activation.isPending}
          onPress={() => runActivation(restoreSubscription)}
        />
        <PaywallLink
          role="link"
          label="Terms"
          onPress={() => Linking.openURL(LEGAL_LINKS.termsUrl)}
        />
        <PaywallLink
          role="link"
          label="Privacy"
          onPress={() => Linking.openURL(LEGAL_LINKS.privacyUrl)}
        />
      </View>
    </>
  );

  return (
    <SheetPage
      title={PLAN_NAME}
      isSubpage={isSubpage}
      onClose={onClose}
      footer={footer}
    >
      <PlanBenefits />
      {plan && <PlanCard plan={plan} />}
      {planQuery.isPending && <LoadingState />}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
