import { act, renderHook, screen } from '@testing-library/react-native';

import { type ToastOptions, useToast } from '@/hooks/useToast';

import { ToastProvider } from './ToastProvider';

jest.useFakeTimers();

function showTwoToasts(firstOptions?: ToastOptions): void {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  act(() => result.current('First', firstOptions));
  act(() => result.current('Second'));
}

describe('ToastProvider', () => {
  it('replaces a toast with the next one', () => {
    showTwoToasts();

    expect(screen.getByText(/First|Second/)).toHaveTextContent('Second');
  });

  it('keeps a toast with durationMs beside the next one', () => {
    showTwoToasts({ durationMs: 10_000 });

    expect(screen.getAllByText(/First|Second/)).toHaveLength(2);
  });

  it('removes a toast after durationMs', () => {
    showTwoToasts({ durationMs: 10_000 });

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.queryByText('First')).toBeNull();
  });
});
