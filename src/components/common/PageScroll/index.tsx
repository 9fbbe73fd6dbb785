import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { usePagePadding } from 'src/hooks/usePagePadding';
import { gap } from 'src/theme';

const PageScroll = (props: ScrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[usePagePadding(), styles.content]}
    {...props}
  />
);

const styles = StyleSheet.create({ content: { gap: gap.large } });

export default PageScroll;
