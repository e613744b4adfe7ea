import { QUANTITIES, Refusal } from '@airtest/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button, FormSheet, SavedField, Segmented, TextField, Toaster, useForm } from '.';
import { changeToasts, showFailure } from './toasts';

// These controls are drawn here with no route round them. The browser's journeys cover leaving one.
jest.mock('expo-router', () => ({ usePreventRemove: jest.fn() }));

function Page({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {children}
      <Toaster />
    </SafeAreaInsetsContext>
  );
}

/** A save that ends only when the test says how. */
function slowSave() {
  const waiting = [];
  const save = jest.fn(() => new Promise((resolve, reject) => waiting.push({ resolve, reject })));
  return {
    save,
    succeed: () => act(async () => waiting.shift().resolve()),
    fail: (error: Error) => act(async () => waiting.shift().reject(error)),
  };
}

const flow = () => screen.getByLabelText('Flow');
const type = (text: string) => fireEvent.changeText(flow(), text);
const leave = () => act(async () => fireEvent(flow(), 'blur'));
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  jest.useFakeTimers();
  changeToasts({ toast: undefined });
});

describe('a field that saves as you go', () => {
  const show = (save, value = '') => render(<SavedField label="Flow" value={value} onSave={save} />, { wrapper: Page });

  test('saves once after a pause, and says Saved only when the latest text is stored', async () => {
    const { save, succeed } = slowSave();
    show(save);
    type('1');
    type('1.');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    type('1.5');
    await succeed();
    expect(screen.queryByText('Saved')).toBeNull();
    await leave();
    await succeed();
    expect(save.mock.calls).toEqual([['1.'], ['1.5']]);
    expect(screen.getByText('Saved')).toBeTruthy();
  });

  test('F18: when storage is full it says Not saved, keeps the text, and tries again', async () => {
    const { save, fail, succeed } = slowSave();
    show(save, '2');
    type('8');
    await leave();
    await fail(new Error('The disk is full.'));
    screen.rerender(<SavedField label="Flow" value="3" onSave={save} />);
    expect(screen.getByText(/^Not saved. This device's storage is full/)).toBeTruthy();
    expect(flow().props.value).toBe('8');
    await leave();
    await succeed();
    expect(screen.queryByText(/Not saved/)).toBeNull();
  });

  test('saves when its screen closes, and reports a refusal that it can no longer show', async () => {
    const { save, fail } = slowSave();
    show(save);
    type('99');
    await act(async () => screen.rerender(<></>));
    await fail(new Refusal('Flow must be from 0.1 to 16.'));
    expect(screen.getByText('Flow: "99" was not kept. Flow must be from 0.1 to 16.')).toBeTruthy();
  });

  test('does not refuse the minus sign of a number that is still to be typed', async () => {
    const save = jest.fn();
    render(<SavedField label="Flow" quantity={QUANTITIES.tempC} value="" onSave={save} />, { wrapper: Page });
    await press('Change sign');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect([flow().props.value, save.mock.calls]).toEqual(['-', []]);
  });

  test("takes a colleague's value, but not from under the cursor", async () => {
    show(jest.fn(), '2');
    fireEvent(flow(), 'focus');
    screen.rerender(<SavedField label="Flow" value="4" onSave={jest.fn()} />);
    expect(flow().props.value).toBe('2');
    await leave();
    expect(flow().props.value).toBe('4');
  });
});

test('F17: a button ignores a second tap, shows a failure, and withdraws it on the next try', async () => {
  const { save, fail } = slowSave();
  render(<Button label="Finalise" onPress={save} />, { wrapper: Page });
  await press('Finalise');
  await press('Finalise');
  expect(save).toHaveBeenCalledTimes(1);
  await fail(new Error('The PDF is missing.'));
  expect(screen.getByText('The PDF is missing.')).toBeTruthy();
  await press('Finalise');
  expect(screen.queryByText('The PDF is missing.')).toBeNull();
});

test('a form passes on only what was edited, and shows a refusal even of a field that is off screen', async () => {
  const { save, fail } = slowSave();
  function PumpForm() {
    const form = useForm({ flow: '', comment: '' }, save);
    return (
      <>
        <TextField label="Flow" {...form.field('flow')} />
        <Button label="Save" onPress={form.submit} />
      </>
    );
  }
  render(<PumpForm />, { wrapper: Page });
  type('2');
  await press('Save');
  expect(save).toHaveBeenCalledWith({ flow: '2', comment: '' }, { flow: '2' });
  await fail(new Refusal('A comment is needed.', 'comment'));
  expect(screen.getByText('A comment is needed.')).toBeTruthy();
  expect(flow().props.value).toBe('2');
});

test('a choice that is refused is scrolled into view', async () => {
  const { save, fail } = slowSave();
  function RoleSheet() {
    const form = useForm({ role: undefined }, save);
    return (
      <FormSheet title="Person" form={form} action="Save" onClose={jest.fn()}>
        <Segmented label="Role" options={[{ value: 'admin', label: 'Admin' }]} {...form.choice('role')} />
      </FormSheet>
    );
  }
  ScrollView.prototype.getInnerViewRef.mockReturnValueOnce({});
  View.prototype.measureLayout.mockImplementationOnce((_page, found) => found(0, 900));
  render(<RoleSheet />, { wrapper: Page });
  await press('Save');
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  await fail(new Refusal('Choose a role.', 'role'));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 852 });
});

test('a failure goes with the sheet that is discarded, but one from before it stays', async () => {
  const { save, fail } = slowSave();
  function FlowSheet() {
    const form = useForm({ flow: '' }, save);
    return (
      <FormSheet title="Pump" form={form} action="Save" onClose={jest.fn()}>
        <TextField label="Flow" {...form.field('flow')} />
      </FormSheet>
    );
  }
  showFailure('An earlier answer was not kept.');
  render(<FlowSheet />, { wrapper: Page });
  await press('Close');
  expect(screen.getByText('An earlier answer was not kept.')).toBeTruthy();

  type('2');
  await press('Save');
  await fail(new Error('The disk is full.'));
  await press('Close');
  expect(screen.getByText(/storage is full/)).toBeTruthy();
  await press('Discard');
  expect(screen.queryByText(/storage is full/)).toBeNull();
});
