import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A see-through modal over the whole screen, system bars included, in either orientation. */
export function Overlay(props: ModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
