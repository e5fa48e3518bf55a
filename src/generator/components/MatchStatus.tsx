import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Notice } from '../../components/Notice';
import { MIN_MATCH_COUNT } from '../models/criteria';
import type { MatchRequest } from '../models/generation';
import {
  formatMatchCount,
  NOT_ENOUGH_EXERCISES_MESSAGE,
  suggestWiderFilter,
} from '../utils/generationMessages';

interface MatchStatusProps {
  request: MatchRequest;
  matchCount: number;
}

export function MatchStatus({
  request,
  matchCount,
}: MatchStatusProps): ReactElement {
  return matchCount < MIN_MATCH_COUNT ? (
    <Notice
      severity="warning"
      message={`${NOT_ENOUGH_EXERCISES_MESSAGE}. ${suggestWiderFilter(request)}`}
    />
  ) : (
    <Caption isCentered accessibilityLiveRegion="polite">
      {formatMatchCount(matchCount)}
    </Caption>
  );
}
