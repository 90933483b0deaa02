import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildNearbyResult } from '../../../testing/builders';
import { renderScreen } from '../../../testing/renderScreen';
import { createNearbyItems } from '../nearbyItems';
import { Radar } from './Radar';

jest.useFakeTimers();

test('the sweep causes no React render', () => {
  const onRender = jest.fn();
  const { players } = createNearbyItems(buildNearbyResult(), null);
  renderScreen(
    <Profiler id="radar" onRender={onRender}>
      <Radar size={340} items={players} />
    </Profiler>,
  );
  expect(screen.getByRole('button', { name: /晴天旋風/ })).toBeOnTheScreen();
  onRender.mockClear();

  act(() => jest.advanceTimersByTime(5000));

  expect(onRender).not.toHaveBeenCalled();
});
