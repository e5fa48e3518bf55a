import type { ReactElement } from 'react';
import { AppText } from '../../src/components/AppText';
import { Caption } from '../../src/components/Caption';
import { Card } from '../../src/components/Card';

const MAX_EVENT_COUNT = 20;

interface EventListProps {
  label: string;
  /** Oldest first. */
  events: string[];
}

/** The latest events that a fake recorded, newest first. */
export function EventList({ label, events }: EventListProps): ReactElement {
  const latestEvents = events.slice(-MAX_EVENT_COUNT).reverse();
  return (
    <Card role="log" aria-label={label}>
      <Caption>{events.length === 0 ? `${label}: none` : label}</Caption>
      {latestEvents.map((event, index) => (
        <AppText key={index} variant="callout">
          {event}
        </AppText>
      ))}
    </Card>
  );
}
