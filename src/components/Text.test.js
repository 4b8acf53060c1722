import { render, screen } from '@testing-library/react-native';
import { BarTextScale, Text } from './Text';

test.each([
  ['body text', <Text key="body">Sample</Text>, 2],
  [
    'a large title',
    <Text key="title" variant="largeTitle">
      Sample
    </Text>,
    1.5,
  ],
  [
    'text in a bar',
    <BarTextScale key="bar">
      <Text>Sample</Text>
    </BarTextScale>,
    1.3,
  ],
])('limits the scale of %s', (_name, element, expectedScale) => {
  render(element);

  expect(screen.getByText('Sample')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
