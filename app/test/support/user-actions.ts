import { screen, userEvent } from '@testing-library/react-native/pure';

/** Presses the last match, which is the one in the topmost sheet or screen. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await userEvent.press(buttons.at(-1));
}

export async function fillField(label: string | RegExp, text: string) {
  const elements = await screen.findAllByLabelText(label);
  await userEvent.paste(
    elements.findLast(({ type }) => type === 'TextInput'),
    text,
  );
}
