// The bin at the end of a list row.

import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';

type DeleteButtonProps = {
  label: string;
  onPress: () => void;
};

export function DeleteButton({ label, onPress }: DeleteButtonProps) {
  return (
    <View style={styles.button}>
      <IconButton
        icon={Trash2}
        iconSize={20}
        color="secondaryText"
        label={label}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the row's edge.
  button: { marginRight: -spacing.m },
});
