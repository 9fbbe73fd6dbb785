import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from 'src/theme';
import Typography from '../Typography';

interface Props {
  title: string;
  children: ReactNode;
}

const Group = ({ title, children }: Props) => (
  <View style={styles.group}>
    <Typography
      role="heading"
      variant="eyebrow"
      ink="faint"
      style={styles.title}>
      {title}
    </Typography>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: gap.small },
  title: { marginLeft: gap.tiny },
});

export default Group;
