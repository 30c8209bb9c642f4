import { screen } from '@testing-library/react-native';
import { TimeField } from '../../components/shared/TimeField';
import { AppProviders } from '../../context/AppProviders';
import { createFakeDeviceSettings } from '../../test/fakes/deviceSettings';
import { createFakeServices } from '../../test/fakes/services';
import { enterText, pickTime, press } from '../../test/interactions';
import { renderComponent } from '../../test/renderComponent';

function renderTimeField({ uses24HourClock = true, ...props }) {
  const deviceSettings = createFakeDeviceSettings({ uses24HourClock });

  return renderComponent(
    <AppProviders services={createFakeServices({ deviceSettings })}>
      <TimeField label="Ends" value="17:00" {...props} />
    </AppProviders>,
  );
}

test('a device with a 12-hour clock gets a 12-hour time', async () => {
  await renderTimeField({ uses24HourClock: false });

  expect(screen.getByRole('button', { name: 'Ends, 5:00 pm' })).toBeOnTheScreen();
});

test.each(['pill', 'card'])('the %s variant reports a confirmed time', async (variant) => {
  const onChange = jest.fn();
  await renderTimeField({ variant, onChange });

  await pickTime('Ends', '18:30');

  expect(onChange).toHaveBeenCalledWith('18:30');
});

test('a canceled picker reports no change', async () => {
  const onChange = jest.fn();
  await renderTimeField({ onChange });
  await press('Ends, 17:00');
  await enterText('Time', '18:30');

  await press('Cancel');

  expect(onChange).not.toHaveBeenCalled();
});
