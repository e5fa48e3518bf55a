import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { palette } from '../../constants/theme';
import { WorkoutTotals } from '../../workouts/components/WorkoutTotals';
import { estimateDurationSec } from '../../workouts/utils/estimateDuration';
import type { SharePayload } from '../models/sharePayload';

/** The name and totals of a shared workout, in its colour. */
export function PayloadCard({
  payload,
  children,
}: PropsWithChildren<{ payload: SharePayload }>): ReactElement {
  const { color, tint } = palette[payload.color];
  return (
    <Card tint={tint}>
      <View>
        <AppText role="heading" variant="section">
          {payload.name}
        </AppText>
        <WorkoutTotals
          durationSec={estimateDurationSec(payload.blocks)}
          exerciseCount={payload.exercises.length}
          color={color}
        />
      </View>
      {children}
    </Card>
  );
}
