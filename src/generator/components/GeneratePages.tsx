import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PaywallPage } from '../../subscription/components/PaywallPage';
import { useEntitlementActions } from '../../subscription/hooks/useEntitlement';
import type { Workout } from '../../workouts/models/workout';
import { useCriteria } from '../hooks/useCriteria';
import { useWorkoutGenerator } from '../hooks/useWorkoutGenerator';
import { MIN_MATCH_COUNT, type Criteria } from '../models/criteria';
import { matchExercises } from '../utils/matchExercises';
import { CriteriaPage } from './CriteriaPage';
import { FilterPage } from './FilterPage';
import type { FilterDefinition } from './filters/filterDefinitions';
import { MatchStatus } from './MatchStatus';

export type Subpage = FilterDefinition | 'paywall';

interface GeneratePagesProps {
  initialCriteria: Criteria;
  subpage: Subpage | null;
  onChangeSubpage: (subpage: Subpage | null) => void;
  onGenerated: (workout: Workout) => void;
  onClose: () => void;
}

/** The content of the Generate sheet. It loads the library only while open. */
export function GeneratePages({
  initialCriteria,
  subpage,
  onChangeSubpage,
  onGenerated,
  onClose,
}: GeneratePagesProps): ReactElement {
  const [criteria, changeCriteria] = useCriteria(initialCriteria);
  const generator = useWorkoutGenerator();
  const { checkEntitlement } = useEntitlementActions();
  const generation = useMutation({
    mutationFn: async () =>
      (await checkEntitlement()) && generator?.generateWorkout(criteria),
  });

  const request = generator && { ...generator.source, criteria };
  const matchCount = request ? matchExercises(request).length : 0;
  const matchStatus = request && (
    <MatchStatus request={request} matchCount={matchCount} />
  );
  const closeSubpage = (): void => onChangeSubpage(null);

  function generateDraft(): Promise<unknown> {
    // This callback is skipped if the sheet was closed in the meantime.
    return generation.mutateAsync(undefined, {
      onSuccess: workout =>
        workout ? onGenerated(workout) : onChangeSubpage('paywall'),
    });
  }

  if (subpage === 'paywall') {
    return <PaywallPage isSubpage onClose={closeSubpage} />;
  }
  if (subpage) {
    return (
      <FilterPage
        filter={subpage}
        criteria={criteria}
        matchStatus={matchStatus}
        onChange={changeCriteria}
        onClose={closeSubpage}
      />
    );
  }
  return (
    <CriteriaPage
      criteria={criteria}
      onChange={changeCriteria}
      onOpenFilter={onChangeSubpage}
      onClose={onClose}
      footer={
        <>
          {matchStatus}
          <Button
            icon="star-four-points"
            label="Generate"
            isBusy={generation.isPending || Boolean(generation.data)}
            isDisabled={matchCount < MIN_MATCH_COUNT}
            onPress={generateDraft}
          />
        </>
      }
    />
  );
}
