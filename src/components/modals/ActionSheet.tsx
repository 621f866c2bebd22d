import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  isVisible: boolean;
  onClose(): void;
  title?: string;
  actions: ListRowProps[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            trailing={null}
            style={styles.row}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
