import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { Message } from '@/shared/components/Message';
import { Screen } from '@/shared/components/Screen';

import { Themed } from '../components/Themed';

/** Stands in for the whole app when the databases will not open or a screen throws. */
export function CrashView({ error, retry }: ErrorBoundaryProps): ReactElement {
  const restartAtLibrary = (): void => {
    router.replace('/');
    void retry();
  };
  return (
    <Themed>
      <Screen>
        <Message title="Something went wrong" detail={`${error.message}\nNothing that you had saved has been changed.`}>
          <Button label="Back to the Library" onPress={restartAtLibrary} />
        </Message>
      </Screen>
    </Themed>
  );
}
