import { StyleSheet, View } from 'react-native';
import { Button } from 'src/components/common';
import { useWording } from 'src/hooks/useWording';
import { gap, sheetHook } from 'src/theme';

interface Props {
  chosenCount: number;
  allChosen: boolean;
  onChooseAll: (all: boolean) => void;
  onDelete: () => void;
}

const SelectionBar = ({
  chosenCount,
  allChosen,
  onChooseAll,
  onDelete,
}: Props) => {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={styles.bar}>
      <Button
        kind="outlined"
        label={t(allChosen ? 'records.select.none' : 'records.select.all')}
        onPress={() => onChooseAll(!allChosen)}
        style={styles.button}
      />
      <Button
        kind="destructive"
        icon="trash"
        label={t('records.delete.action')}
        disabled={chosenCount === 0}
        onPress={onDelete}
        style={styles.button}
      />
    </View>
  );
};

const useStyles = sheetHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: gap.medium,
    paddingHorizontal: gap.large,
    paddingVertical: gap.small,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  button: { flex: 1, paddingHorizontal: gap.small },
}));

export default SelectionBar;
