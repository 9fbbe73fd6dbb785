import { StyleSheet, View } from 'react-native';
import { Icon, Typography } from 'src/components/common';
import { usePlatform } from 'src/hooks/usePlatform';
import { useWording } from 'src/hooks/useWording';
import { gap } from 'src/theme';
import TopicCard from './TopicCard';

const STATEMENTS = [
  ['privacy', 'lock'],
  ['sharing', 'share-nodes'],
  ['limits', 'ban'],
  ['availability', 'circle-info'],
] as const;

const About = () => {
  const { t } = useWording();
  const { version } = usePlatform().app;
  return (
    <TopicCard
      icon="mobile-screen"
      title={t('common.appName')}
      status={t('settings.about.version', { version })}>
      {STATEMENTS.map(([statement, icon]) => (
        <View key={statement} style={styles.statement}>
          <View style={styles.bullet}>
            <Icon name={icon} size={14} ink="accent" />
          </View>
          <Typography ink="soft" style={styles.text}>
            {t(`settings.about.${statement}`)}
          </Typography>
        </View>
      ))}
    </TopicCard>
  );
};

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: gap.medium },
  bullet: { width: 40, alignItems: 'center', paddingTop: gap.tiny },
  text: { flex: 1 },
});

export default About;
