import type { ReactElement } from 'react';

import { Txt } from '@/shared/components/Txt';

import { useCall } from '../hooks/useCall';
import { SAMPLE_QUESTION } from '../lib/marking';
import { tutorAt } from '../lib/setup';
import type { Connection, Marking } from '../types';
import { PaidButton } from './PaidButton';

export function KeyTest({ connection }: { connection: Connection }): ReactElement {
  const { result, failure, isWaiting, follow } = useCall<Marking>();
  return (
    <>
      <PaidButton
        label="Test (uses your credit)"
        sends="one short sample exercise"
        connection={connection}
        isWaiting={isWaiting}
        failure={failure}
        inCard
        onSend={() => follow(tutorAt(connection).mark(SAMPLE_QUESTION))}
      />
      {result && (
        <Txt role="status" face="medium" tone="good" centred>
          The key and model work.
        </Txt>
      )}
    </>
  );
}
