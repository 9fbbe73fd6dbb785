import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

const FIRST_CORNER = { x: 0, y: 0 };
const LAST_CORNER = { x: 1, y: 1 };

/** Fills its parent, which must clip it to the parent's corners. */
const Gradient = ({ colors }: { colors: string[] }) => (
  <LinearGradient
    colors={colors}
    start={FIRST_CORNER}
    end={LAST_CORNER}
    style={StyleSheet.absoluteFill}
  />
);

export default Gradient;
