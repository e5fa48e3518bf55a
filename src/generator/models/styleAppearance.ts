import type { GeneratorStyle } from '../../exercises/models/categories';
import type { ColorTag } from '../../workouts/models/workout';

export const STYLE_APPEARANCES = {
  hiit: { color: 'pink', icon: 'fire', summary: '40 s on, 20 s off' },
  tabata: {
    color: 'yellow',
    icon: 'timer-outline',
    summary: '8 × 20 s / 10 s',
  },
  weightTraining: {
    color: 'purple',
    icon: 'dumbbell',
    summary: '3 × 10, 90 s rest',
  },
  circuitTraining: {
    color: 'blue',
    icon: 'sync',
    summary: '6 moves, 3 rounds',
  },
  crossFit: { color: 'orange', icon: 'kettlebell', summary: 'Reps and time' },
  stretchYoga: { color: 'teal', icon: 'yoga', summary: 'Slow holds' },
} as const satisfies Record<
  GeneratorStyle,
  { color: ColorTag; icon: string; summary: string }
>;
