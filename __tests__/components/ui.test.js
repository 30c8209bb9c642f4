import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  Button,
  Chip,
  ProgressBar,
  SegmentedControl,
  Sheet,
  Snackbar,
  SwitchRow,
  Text,
} from '../../components/ui';
import { press } from '../../test/interactions';
import { renderComponent } from '../../test/renderComponent';

describe('controls', () => {
  test.each(['busy', 'disabled'])('a %s Button ignores a press', async (propName) => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

    await press('Save');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('a press on a SwitchRow reports the inverted value', async () => {
    const onChange = jest.fn();
    await renderComponent(<SwitchRow icon="volume" title="Sound" value onChange={onChange} />);

    await press('Sound');

    expect(onChange).toHaveBeenCalledWith(false);
  });

  test('a selected radio Chip is checked', async () => {
    await renderComponent(<Chip role="radio" label="Health" selected onPress={jest.fn()} />);

    expect(screen.getByRole('radio', { name: 'Health' })).toBeChecked();
  });

  test('a SegmentedControl checks only the option that has its value', async () => {
    const options = [7, 30].map((value) => ({ value, label: `${value} days` }));
    await renderComponent(<SegmentedControl label="Range" options={options} value={30} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('30 days');
  });

  test('a ProgressBar clamps a fraction above 1', async () => {
    await renderComponent(<ProgressBar label="Restoring" fraction={1.2} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });
});

describe('Sheet', () => {
  function Page({ isSheetOpen = true, onClose = jest.fn() }) {
    return (
      <>
        <Text>Page content</Text>
        <Snackbar message="Skipped" actionLabel="Undo" onAction={jest.fn()} />
        {isSheetOpen && (
          <Sheet title="Choose" footer={<Button label="Confirm" />} onClose={onClose} />
        )}
      </>
    );
  }

  test('an open sheet exposes its footer', async () => {
    await renderComponent(<Page />);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });

  test('an open sheet hides the page from screen readers', async () => {
    await renderComponent(<Page />);

    expect(screen.queryByText('Page content')).toBeNull();
  });

  test('an open sheet leaves the snackbar action reachable', async () => {
    await renderComponent(<Page />);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('an unmounted sheet returns the page to screen readers', async () => {
    await renderComponent(<Page />);

    screen.rerender(<Page isSheetOpen={false} />);

    expect(screen.getByText('Page content')).toBeOnTheScreen();
  });

  test('an unmounted sheet is still drawn while it closes', async () => {
    await renderComponent(<Page />);

    screen.rerender(<Page isSheetOpen={false} />);

    expect(screen.getByText('Choose', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('an unmounted sheet is removed after closing', async () => {
    await renderComponent(<Page />);

    screen.rerender(<Page isSheetOpen={false} />);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByText('Choose', { includeHiddenElements: true })).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('the back button calls onClose', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const onClose = jest.fn();
      await renderComponent(<Page onClose={onClose} />);
      const [, handleBackPress] = addEventListener.mock.lastCall;

      handleBackPress();

      expect(onClose).toHaveBeenCalledTimes(1);
    });
  }
});
