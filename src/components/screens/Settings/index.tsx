import { StyleSheet, View } from 'react-native';
import { Group, Page, PageScroll } from 'src/components/common';
import { useColumns } from 'src/hooks/useColumns';
import { useWording } from 'src/hooks/useWording';
import { gap } from 'src/theme';
import About from './components/About';
import Appearance from './components/Appearance';
import Purchases from './components/Purchases';
import UsageAccess from './components/UsageAccess';

const COLUMN_WIDTH = 390;

const Settings = () => {
  const { t } = useWording();
  const sideBySide = useColumns(COLUMN_WIDTH) > 1;
  const column = [styles.stack, sideBySide && styles.half];
  return (
    <Page kind="detail" title={t('common.settings')}>
      <PageScroll>
        <View style={[styles.stack, sideBySide && styles.row]}>
          <View style={column}>
            <Appearance />
          </View>
          <View style={column}>
            <Group title={t('settings.groups.permissions')}>
              <UsageAccess />
            </Group>
            <Group title={t('settings.groups.purchases')}>
              <Purchases />
            </Group>
          </View>
        </View>
        <Group title={t('settings.groups.about')}>
          <About />
        </Group>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  stack: { gap: gap.large },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});

export default Settings;
