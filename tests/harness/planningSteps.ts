import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './renderApp';

/** Presses the button whose label matches `name`, and lets the next screen load. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTimers(50);
}

export async function typeSearchText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search places'), text);
  await advanceTimers(50);
}

/** On iOS the selected Plan tab is a button of the same name. */
export async function submitPlanForm() {
  fireEvent.press(screen.getByRole('button', { name: 'Plan', selected: false }));
  await advanceTimers(50);
}

/** Fills in both places on the Plan screen and opens Results. */
export async function planBetween(originName: string, destinationName: string) {
  for (const [fieldLabel, name] of [
    [/^From:/, originName],
    [/^To:/, destinationName],
  ] as const) {
    await pressButton(fieldLabel);
    await typeSearchText(name);
    await pressButton(new RegExp(`^${name}, Locality`));
  }
  await submitPlanForm();
}

export function getItineraryLabels(): string[] {
  return screen.queryAllByTestId('itinerary-card').map((card) => card.props.accessibilityLabel);
}

export async function openItinerary(cardIndex = 0) {
  fireEvent.press((await screen.findAllByTestId('itinerary-card'))[cardIndex]);
  await advanceTimers(50);
}
