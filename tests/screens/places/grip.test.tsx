import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { useReorderableDragEnd, useReorderableDragStart } from 'react-native-reorderable-list';

import { Grip } from '@/ui/kit/Grip';
import { ReorderList } from '@/ui/kit/ReorderList';

// The list's own reactions are the subject, so Reanimated runs for real.
jest.unmock('react-native-reanimated');

const frames = () => act(() => jest.advanceTimersByTimeAsync(500));

async function showList() {
  const row = { isLifted: false, lifts: 0 };
  const noteLift = () => Object.assign(row, { isLifted: true, lifts: row.lifts + 1 });
  const noteDrop = () => Object.assign(row, { isLifted: false });
  function Row() {
    useReorderableDragStart(noteLift);
    useReorderableDragEnd(noteDrop);
    return <Grip name="Porto" index={0} count={1} onMove={() => {}} />;
  }
  render(
    <GestureHandlerRootView>
      <ReorderList data={[{ id: 'a' }]} onMove={() => {}} renderItem={() => <Row />} />
    </GestureHandlerRootView>,
  );
  await frames();
  const { handlers } = screen
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.toGestureArray()
    .at(-1);

  return {
    row,
    async fingerDown() {
      handlers.onTouchesDown?.({});
      handlers.onBegin({ state: State.BEGAN, y: 0, translationY: 0 });
      await frames();
    },
    async fingerUp() {
      handlers.onTouchesUp?.({});
      handlers.onFinalize({ state: State.FAILED }, false);
      await frames();
    },
    /** On the JavaScript thread, which can lag behind the finger. */
    async gripHears() {
      fireEvent(screen.getByLabelText('Position of Porto').children[0], 'responderGrant');
      await frames();
    },
  };
}

test('a row stays lifted for as long as its grip is held', async () => {
  const { row, fingerDown, gripHears, fingerUp } = await showList();
  await fingerDown();
  await gripHears();
  expect(row.isLifted).toBe(true);
  await fingerUp();
  expect(row.isLifted).toBe(false);
});

test('a row settles after each tap that is over before the grip hears of it', async () => {
  const { row, fingerDown, gripHears, fingerUp } = await showList();
  for (const lifts of [1, 2]) {
    await fingerDown();
    await fingerUp();
    await gripHears();
    expect(row).toEqual({ isLifted: false, lifts });
  }
});
