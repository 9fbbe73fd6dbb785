import { View } from 'react-native';
import { Figure, Typography } from 'src/components/common';
import { useSpokenLabel } from 'src/hooks/useSpokenLabel';
import { useWording } from 'src/hooks/useWording';
import type { TypeRole } from 'src/theme';

interface Props {
  label: string;
  text: string | null;
  variant?: TypeRole;
}

const Readout = ({ label, text, variant = 'title' }: Props) => {
  const { t } = useWording();
  return (
    <View
      accessible
      role="group"
      aria-label={useSpokenLabel(label, text ?? t('common.unavailable'))}>
      <Typography variant="caption" ink="faint">
        {label}
      </Typography>
      <Figure variant={variant} text={text} />
    </View>
  );
};

export default Readout;
