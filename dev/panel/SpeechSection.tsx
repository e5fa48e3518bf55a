import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section } from '../../src/components/Section';
import { EventList } from './EventList';
import type { PanelProps } from './panelProps';

export function SpeechSection({ services }: PanelProps): ReactElement {
  const { utterances } = useStore(services.speech.store);
  return (
    <Section title="Speech">
      <EventList label="Utterances" events={utterances} />
    </Section>
  );
}
