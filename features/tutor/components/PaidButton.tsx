import { type ReactElement, useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';

import { network } from '@/lib/platform/network';
import { Button } from '@/shared/components/Button';
import { Confirm } from '@/shared/components/Confirm';
import { layout } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';

import { NEEDS_INTERNET, type TutorError } from '../lib/failures';
import { recipientOf } from '../lib/providers';
import type { Connection } from '../types';

interface Props {
  label: string;
  /** What the call sends, for the cost notice. */
  sends: string;
  connection: Connection;
  isWaiting: boolean;
  failure?: TutorError;
  disabled?: boolean;
  inCard?: boolean;
  onSend: () => void;
}

/** The only way to the tutor: it needs a connection, and shows the cost notice every time. */
export function PaidButton(props: Props): ReactElement {
  const { label, sends, connection, isWaiting, failure, disabled, inCard, onSend } = props;
  const isOnline = useSyncExternalStore(network.subscribe, network.isConnected);
  const [isAsking, setAsking] = useState(false);
  // Both taps of a double tap can land before the notice has gone.
  const hasSent = useRef(false);
  if (isAsking && !isOnline) setAsking(false);

  const ask = (): void => {
    Keyboard.dismiss();
    hasSent.current = false;
    setAsking(true);
  };
  const send = (): void => {
    if (hasSent.current) return;
    hasSent.current = true;
    setAsking(false);
    onSend();
  };

  const status = isWaiting ? 'Asking the tutor…' : isOnline ? failure?.reason : NEEDS_INTERNET;
  return (
    <View style={layout.tight}>
      <Button label={label} kind="quiet" inCard={inCard} disabled={disabled || isWaiting || !isOnline} onPress={ask} />
      {failure && isOnline && (
        <Txt role="alert" face="medium" tone="vermilionText" centred>
          {failure.message}
        </Txt>
      )}
      {status && (
        <Txt role="status" size="small" tone="secondary" centred>
          {status}
        </Txt>
      )}
      {isAsking && (
        <Confirm
          title="This uses your credit"
          detail={`This sends ${sends} to ${recipientOf(connection)}, with your key. They charge your account for one call to ${connection.model}.`}
          action="Send"
          onConfirm={send}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}
