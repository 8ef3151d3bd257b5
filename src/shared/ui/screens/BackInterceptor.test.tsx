import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { BackInterceptor } from './BackInterceptor';

function renderInterceptedScreen() {
  const onBack = jest.fn();
  const { getPathname } = renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    step: () => <BackInterceptor onBack={onBack} />,
  });
  act(() => router.push('/step'));
  return { getPathname, onBack };
}

test('going back calls onBack and keeps the screen', () => {
  const { getPathname, onBack } = renderInterceptedScreen();

  act(() => router.back());

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(getPathname()).toBe('/step');
});

test('dismissing to another route closes the screen', () => {
  const { getPathname, onBack } = renderInterceptedScreen();

  act(() => router.dismissTo('/'));

  expect(onBack).not.toHaveBeenCalled();
  expect(getPathname()).toBe('/');
});
