import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { SwitchRow } from '../../src/components/SwitchRow';
import { getDevApiUrl } from '../devApiUrl';
import type { FakeTextSharing } from '../fakes/fakeTextSharing';
import { EventList } from './EventList';
import type { PanelProps } from './panelProps';

/** The last one exceeds the request timeout. */
const DELAYS_SEC = ['0', '3', '15'];
const POLL_INTERVAL_MS = 2000;

const SWITCHES = [
  { condition: 'isOffline', title: 'Offline' },
  { condition: 'isRefusingRequests', title: 'Refuse requests (503)' },
  { condition: 'isRefusingToken', title: 'Refuse the token (401)' },
] as const;

function SignInCodes(): ReactElement {
  const [sentCodes, setSentCodes] = useState<string[]>([]);
  useEffect(() => {
    function loadSentCodes(): void {
      fetch(`${getDevApiUrl()}/dev/sign-in-codes`)
        .then(response => (response.ok ? response.json() : []))
        .then(setSentCodes, () => setSentCodes([]));
    }
    loadSentCodes();
    const intervalId = setInterval(loadSentCodes, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return <EventList label="Sign-in codes" events={sentCodes} />;
}

function SharedMessages({
  store,
}: Pick<FakeTextSharing, 'store'>): ReactElement {
  const { sharedMessages } = useStore(store);
  return <EventList label="Shared messages" events={sharedMessages} />;
}

export function SharingSection({
  services: { network, browserServices },
}: PanelProps): ReactElement {
  const conditions = useStore(network.store);
  return (
    <Section title="Sharing">
      <SignInCodes />
      <ListCard>
        <ListRow
          title="Delay"
          trailing={
            <SegmentedControl
              isCompact
              label="Delay"
              options={DELAYS_SEC}
              getLabel={delaySec => `${delaySec} s`}
              selectedOption={String(conditions.delaySec)}
              onSelect={delaySec =>
                network.store.setState({ delaySec: Number(delaySec) })
              }
            />
          }
        />
        {SWITCHES.map(({ condition, title }) => (
          <SwitchRow
            key={condition}
            title={title}
            isOn={conditions[condition]}
            onChange={isOn => network.store.setState({ [condition]: isOn })}
          />
        ))}
      </ListCard>
      {browserServices && (
        <SharedMessages store={browserServices.textSharing.store} />
      )}
    </Section>
  );
}
