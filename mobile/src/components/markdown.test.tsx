import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Markdown } from './markdown';

test.each([
  ['inline HTML', 'Give <b>5 mg</b> slowly'],
  ['an HTML block', '<script>alert(1)</script>'],
  ['an HTML entity', 'SpO2 &lt; 90 & falling'],
  ['an image', '![chart](https://example.com/chart.png)'],
  ['a link that is not https', '[tap](javascript:alert(1))'],
])('shows %s as it was typed', (_, text) => {
  render(<Markdown text={text} />);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('renders a heading', () => {
  render(<Markdown text="## Storage" />);

  expect(screen.getByRole('heading', { name: 'Storage' })).toBeOnTheScreen();
});

test('renders each cell of a table', () => {
  render(<Markdown text={'| Test | Result |\n|---|---|\n| HBsAg | - |'} />);

  for (const cell of ['Test', 'Result', 'HBsAg', '-']) expect(screen.getByText(cell)).toBeOnTheScreen();
});

test('shows each cell beside its header when a table is too wide', () => {
  render(<Markdown text={'| A | B | C |\n|---|---|---|\n| 1 | 2 | 3 |\n| 4 | 5 | 6 |'} />);

  fireEvent(screen.getByText('A'), 'layout', { nativeEvent: { layout: { width: 200 } } });

  expect(screen.root).toHaveTextContent('A1B2C3A4B5C6');
});

test('renders bold text that a Korean particle follows', () => {
  render(<Markdown text="**손 위생(WHO)**은 중요합니다" />);

  expect(screen.getByText('손 위생(WHO)')).toHaveStyle({ fontWeight: '700' });
});

test('shows each list marker as it was typed', () => {
  render(<Markdown text={'3. Rinse\n7. Dry\n+ 양성\n- 음성'} />);

  expect(screen.root).toHaveTextContent('3.Rinse7.Dry+양성-음성');
});

test('opens an https link outside the app', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  render(<Markdown text="See [the guide](https://example.com/guide)" />);

  fireEvent.press(screen.getByRole('link', { name: 'the guide' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/guide');
});
