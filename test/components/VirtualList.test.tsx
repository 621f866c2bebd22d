import { render, screen } from '@testing-library/react-native';
import React from 'react';
import { Text } from 'react-native';

import { VirtualList } from '../../src/components/layout/VirtualList';

const createList = data => (
  <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('ignores a late layout event of a removed item', async () => {
  await render(createList(['first', 'second']));
  const { onLayout } = screen.getByText('second').parent.props;
  await screen.rerender(createList(['first']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } }),
  ).not.toThrow();
});
