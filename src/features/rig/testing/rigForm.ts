import { act, fireEvent, screen } from '@testing-library/react-native';
import type { UnitSystem } from '../../../shared/api/types';
import type { RenderedApp } from '../../../testing/renderApp';

type User = RenderedApp['user'];

export async function fillFields(user: User, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(screen.getByLabelText(label), text);
  }
}

export async function selectUnits(user: User, units: UnitSystem): Promise<void> {
  await user.press(screen.getByRole('button', { name: /^Units: / }));
  await act(async () => fireEvent(screen.getByLabelText('Units'), 'valueChange', units, units === 'metric' ? 1 : 0));
  await user.press(screen.getByText('Done'));
}

export function getSaveButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: 'Save' });
}
