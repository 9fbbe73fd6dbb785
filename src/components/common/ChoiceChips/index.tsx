import { StyleSheet, View } from 'react-native';
import { gap } from 'src/theme';
import Chip from '../Chip';

interface Props<Value> {
  label: string;
  choices: { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

const ChoiceChips = <Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {choices.map(choice => (
      <Chip
        key={choice.value}
        role="radio"
        aria-checked={choice.value === value}
        selected={choice.value === value}
        label={choice.label}
        disabled={choice.disabled}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.small },
});

export default ChoiceChips;
