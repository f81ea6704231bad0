import type { ReactElement } from 'react';

import { reviewId } from '@/shared/learner/counts';
import { useAppDispatch, useLearner } from '@/shared/learner/hooks';
import type { ReviewType } from '@/shared/learner/records';
import { addToReview } from '@/shared/learner/reviewEntry';

import { Button } from './Button';
import { showNotice } from './Notices';

interface Props {
  type: ReviewType;
  refId: string;
  label?: string;
  kind?: 'main' | 'quiet';
}

export function ReviewButton({ type, refId, label = 'Add to review', kind }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const state = useLearner(({ review_items }) => review_items[reviewId(type, refId)]?.state);
  const isIn = state === 'learning' || state === 'review';
  const add = async (): Promise<void> => {
    if (await dispatch(addToReview(type, refId))) showNotice('Added to review');
  };
  return (
    <Button
      label={isIn ? 'In review' : label}
      icon={isIn ? 'check' : 'plus'}
      kind={kind}
      inCard
      disabled={isIn}
      onPress={add}
    />
  );
}
