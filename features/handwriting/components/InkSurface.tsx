import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import { usePalette } from '@/theme/paperTheme';

import { PAD_SIZE } from '../lib/geometry';
import { trackContacts } from '../lib/pad/contacts';
import { smoothPath } from '../lib/pad/paths';
import type { Point } from '../types';
import { Line, PadLayer } from './PadLayer';

interface Props {
  /** The pad's side, in points. */
  side: number;
  onTouch: () => void;
  onStroke: (points: Point[]) => void;
}

type ShowStroke = (points: Point[]) => void;

/** All that re-renders while the pen moves. Re-rendering the gesture would reconfigure it, and could lose a lift. */
function LiveStroke({ ref }: { ref: Ref<ShowStroke> }): ReactElement {
  const [points, setPoints] = useState<Point[]>([]);
  useImperativeHandle(ref, () => setPoints, []);
  return (
    <PadLayer>
      <Line d={smoothPath(points)} stroke={usePalette().text} />
    </PadLayer>
  );
}

/** Takes the touches, and draws the stroke in progress. */
export function InkSurface({ side, onTouch, onStroke }: Props): ReactElement {
  const [contacts] = useState(trackContacts);
  const showLive = useRef<ShowStroke>(null);

  const forEachTouch =
    (handle: (id: number, point: Point, time: number) => void) =>
    ({ changedTouches }: GestureTouchEvent): void => {
      const time = performance.now();
      for (const { id, x, y } of changedTouches) handle(id, [(x * PAD_SIZE) / side, (y * PAD_SIZE) / side], time);
      showLive.current?.(contacts.live(time));
    };

  // A pan that starts at once keeps the screen's own gestures off the pad. Its raw touches, unlike its
  // translation, keep each finger apart and include dots.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .onBegin(onTouch)
    .onTouchesDown(forEachTouch(contacts.land))
    .onTouchesMove(forEachTouch(contacts.move))
    .onTouchesCancelled(forEachTouch(contacts.cancel))
    .onTouchesUp(
      forEachTouch((id, point, time) => {
        contacts.move(id, point, time);
        const stroke = contacts.lift(id, time);
        if (stroke) onStroke(stroke);
      }),
    );

  return (
    <GestureDetector gesture={pan}>
      <View testID="pad" collapsable={false} style={StyleSheet.absoluteFill}>
        <LiveStroke ref={showLive} />
      </View>
    </GestureDetector>
  );
}
