import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { formatCount } from '../../../utils/formatNumber';
import type { ExerciseSummary } from '../../models/exercise';

interface SelectionFooterProps {
  /** In the order of selection. */
  exercises: ExerciseSummary[];
  onDeselect: (exerciseId: string) => void;
  onConfirm: () => unknown;
}

export function SelectionFooter({
  exercises,
  onDeselect,
  onConfirm,
}: SelectionFooterProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  if (exercises.length === 0) {
    return (
      <Button
        variant="secondary"
        label="Select exercises"
        isDisabled
        onPress={onConfirm}
      />
    );
  }
  return (
    <>
      <HorizontalScroll
        ref={scrollRef}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      >
        {exercises.map(({ id, name }, index) => (
          <Chip
            key={id}
            role="button"
            label={`${index + 1}. ${name}`}
            accessibleName={`Deselect ${name}, number ${index + 1}`}
            trailingIcon="close"
            onPress={() => onDeselect(id)}
          />
        ))}
      </HorizontalScroll>
      <Button
        label={`Add ${formatCount(exercises.length, 'exercise')}`}
        onPress={onConfirm}
      />
    </>
  );
}
