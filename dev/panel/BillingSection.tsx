import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Caption } from '../../src/components/Caption';
import { Section } from '../../src/components/Section';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { STORE_RESPONSES, SUBSCRIPTION_STATES } from '../fakes/fakeBilling';
import type { PanelProps } from './panelProps';

export function BillingSection({
  services: { billing },
}: PanelProps): ReactElement {
  const state = useStore(billing.store);
  return (
    <Section title="Billing">
      <Caption>Subscription, read on launch and on each paid action</Caption>
      <SegmentedControl
        label="Subscription"
        options={SUBSCRIPTION_STATES}
        selectedOption={state.subscription}
        onSelect={billing.setSubscription}
      />
      <Caption>Store response</Caption>
      <SegmentedControl
        label="Store response"
        options={STORE_RESPONSES}
        selectedOption={state.response}
        onSelect={response => billing.store.setState({ response })}
      />
    </Section>
  );
}
