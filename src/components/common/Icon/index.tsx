import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { useTheme, type Ink } from 'src/theme';

export type IconName = FontAwesome6SolidIconName;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

const Icon = ({ name, size = 16, ink = 'soft' }: Props) => (
  <FontAwesome6
    aria-hidden
    iconStyle="solid"
    name={name}
    size={size}
    color={useTheme().colors.ink[ink]}
  />
);

export default Icon;
