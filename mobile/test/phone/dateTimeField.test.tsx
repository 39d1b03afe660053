// The system's picker and Hermes disagree where a zone's standard offset has changed.
import { render } from '@testing-library/react-native';
import { DateTimeField } from '@/components/DateTimeField';
import { picking, shownOn } from '../support/fakes/dateTimePicker';
import { pick } from '../support/pickers';

const ZONES = ['Asia/Almaty', 'Asia/Amman', 'America/Asuncion', 'Pacific/Apia'];

describe.each(ZONES)('on a phone in %s', (zone) => {
  it.each([
    ['time', '09:30', '18:00'],
    ['date', '1990-05-01', '1962-08-15'],
  ] as const)('a %s opens on %s, and %s is stored as picked', async (mode, value, picked) => {
    picking.zone = zone;
    const onChange = jest.fn();
    render(<DateTimeField label="When" {...{ mode, value, onChange }} />);
    const picker = await pick('When', picked);
    expect(onChange).toHaveBeenNthCalledWith(1, picked);
    expect(shownOn(picker)).toContain(value);
  });
});
