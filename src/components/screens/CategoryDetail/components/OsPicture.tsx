import { StyleSheet, View } from 'react-native';
import { Hero, HeroFact } from 'src/components/common';
import { useFacts } from 'src/hooks/useFacts';
import { useWording } from 'src/hooks/useWording';
import { gap } from 'src/theme';

const OsPicture = () => {
  const { t } = useWording();
  const [version, patchAge, uptime] = useFacts([
    'os.version',
    'os.patchAge',
    'os.uptime',
  ]);
  // The rows below say all of this to a screen reader.
  return (
    <View aria-hidden>
      <Hero>
        <HeroFact
          big
          label={t('device.category.os')}
          fact={{ ...version, value: version.brief }}
        />
        <View style={styles.details}>
          <HeroFact label={t('facts.label.os.patchAge')} fact={patchAge} />
          <HeroFact label={t('facts.label.os.uptime')} fact={uptime} />
        </View>
      </Hero>
    </View>
  );
};

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.large },
});

export default OsPicture;
