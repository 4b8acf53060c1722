import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';
import { Field } from './Field';
import { Stepper } from './Stepper';

const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("announces a field's error once", () => {
  render(<Field label="Name" error="Enter a name" />);

  screen.rerender(<Field label="Name" error="Enter a name" />);

  expect(listAnnouncements()).toEqual(['Enter a name']);
});

test('announces an error banner', () => {
  render(<Banner message="Couldn't save" />);

  expect(listAnnouncements()).toEqual(["Couldn't save"]);
});

test('does not announce an informational banner', () => {
  render(<Banner tone="neutral" message="Not linked to a customer" />);

  expect(listAnnouncements()).toEqual([]);
});

test("announces a stepper's new value", async () => {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  render(<Stepper label="guests" value={1} onChange={jest.fn()} />);

  await user.press(screen.getByRole('button', { name: 'Increase guests' }));

  expect(listAnnouncements()).toEqual(['2']);
});
