import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { Message } from './Message';
import { Screen } from './Screen';

export function NotFound(): ReactElement {
  return (
    <Screen>
      <Message title="Page not found" detail="This edition of the textbook has no such page.">
        <Button label="Go to the Library" onPress={() => router.replace('/')} />
      </Message>
    </Screen>
  );
}
