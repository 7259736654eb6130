import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/support/jest/render';
import { PickerSheet } from './PickerSheet';

const STOP_NAMES = ['Esplanade', 'Barasat', 'Kalyani', 'Krishnanagar', 'Malda', 'Raiganj'];
const options = [...STOP_NAMES, 'Siliguri Junction', 'São Tomé'].map((label) => ({
  value: label,
  label,
}));

async function searchOptions(text, sheetProps) {
  await renderComponent(<PickerSheet title="Stop" options={options} {...sheetProps} />);
  await act(async () => screen.getByLabelText('Search').props.onChangeText(text));
}

test.each([
  ['sao tome', 'São Tomé'],
  ['junction siliguri', 'Siliguri Junction'],
])('the search "%s" finds only %s', async (text, expectedLabel) => {
  await searchOptions(text);
  expect(screen.getByRole('radio')).toHaveTextContent(expectedLabel);
});

test("the search field shows typed text without waiting for its owner's render", async () => {
  const onSearchChange = jest.fn();

  await searchOptions('Mal', { search: '', onSearchChange });

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('Mal');
  expect(onSearchChange).toHaveBeenCalledWith('Mal');
});
